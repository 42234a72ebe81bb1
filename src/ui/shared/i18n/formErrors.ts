import type { TFunction } from 'i18next';

import type { IntegerRange } from '@domain/match/rules';
import type { FormErrorCode } from '@domain/match/setup/formErrorCode';

export function translateFormError(
  t: TFunction,
  error: { message?: string } | undefined,
  range?: IntegerRange,
): string | null {
  return error ? t(`formErrors.${error.message as FormErrorCode}`, { ...range }) : null;
}
