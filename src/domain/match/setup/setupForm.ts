import { z } from 'zod';

import { getNameKey, isNameTooLong, normalizeName } from '@domain/text/names';

import { teamSchema } from '../team';
import type { FormErrorCode } from './formErrorCode';

function reportIssue(context: z.RefinementCtx, code: FormErrorCode, path: string[] = []): never {
  context.addIssue({ code: 'custom', message: code, path });
  return z.NEVER;
}

export const nameFieldSchema = z.string().transform((text, context) => {
  const name = normalizeName(text);
  if (!/[^\p{Cf}\p{M}\s]/u.test(name)) {
    return reportIssue(context, 'nameEmpty');
  }
  return isNameTooLong(name) ? reportIssue(context, 'nameTooLong') : name;
});

const teamFormSchema = teamSchema
  .pick({ side: true, photoUri: true, colour: true })
  .extend({ name: nameFieldSchema });

export const teamsFormSchema = z
  .object({ first: teamFormSchema, second: teamFormSchema })
  .transform(({ first, second }, context) => {
    if (getNameKey(first.name) === getNameKey(second.name)) {
      return reportIssue(context, 'nameDuplicate', ['second', 'name']);
    }
    return first.side === 'home' ? { home: first, away: second } : { home: second, away: first };
  });

export type TeamsFormValues = z.input<typeof teamsFormSchema>;
export type TeamsFormResult = z.output<typeof teamsFormSchema>;
