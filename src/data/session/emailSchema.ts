import { z } from 'zod';

/** An address ignores case and surrounding spaces. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email());
