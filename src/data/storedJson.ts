import type { z } from 'zod';

import type { KeyValueStorage } from './gateways/storage';

/** Resolves with null when `key` is absent or its value fails `schema`. A failed read rejects. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
