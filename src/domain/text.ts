import { z } from 'zod';
import { GENDERS } from './types';

export interface TextLimits {
  min: number;
  max: number;
}

/** The issue messages of `createTextSchema`. The UI translates them. */
export type TextErrorCode = 'required' | 'tooShort' | 'tooLong';

export const DISPLAY_NAME_LIMITS: TextLimits = { min: 2, max: 30 };
export const MATCH_TITLE_LIMITS: TextLimits = { min: 0, max: 80 };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function getTextError(text: string, limits: TextLimits): TextErrorCode | null {
  const length = countCodePoints(text);
  if (length < limits.min) {
    return length === 0 ? 'required' : 'tooShort';
  }
  return length > limits.max ? 'tooLong' : null;
}

/** Trims the text and counts it in Unicode code points, as the server does. */
export function createTextSchema(limits: TextLimits): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getTextError(text, limits);
      if (message !== null) {
        context.addIssue({ code: 'custom', message });
      }
    });
}

export const profileFormSchema = z.object({
  displayName: createTextSchema(DISPLAY_NAME_LIMITS),
  gender: z.enum(GENDERS, 'required' satisfies TextErrorCode),
});

export type ProfileForm = z.infer<typeof profileFormSchema>;

/** A blank title becomes null. */
export const matchTitleSchema = createTextSchema(MATCH_TITLE_LIMITS).transform(title =>
  title === '' ? null : title,
);
