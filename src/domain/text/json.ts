import { z } from 'zod';

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Returns the value of the last field called `fieldName` in `text`, which may be malformed
 * elsewhere. Null if the field is missing or malformed itself.
 */
export function extractJsonField(text: string, fieldName: string): unknown {
  const label = `"${fieldName}":`;
  if (!text.includes(label)) {
    return null;
  }
  const remainder = text.slice(text.lastIndexOf(label) + label.length);
  for (const delimiter of remainder.matchAll(/[,}]|$/g)) {
    const value = parseJson(remainder.slice(0, delimiter.index), z.unknown());
    if (value !== null) {
      return value;
    }
  }
  return null;
}
