import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** Replaces @hookform/resolvers, with which Metro bundles a second copy of react-hook-form. */
export function createResolver<Values extends FieldValues, Result>(
  schema: z.ZodType<Result, Values>,
): Resolver<Values, unknown, Result> {
  return values => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}
