import { z } from 'zod';

import { getNameKey, isNameTooLong, normalizeName } from '@domain/text/names';
import { parseWholeNumber } from '@domain/text/numbers';

import {
  clockDirectionSchema,
  foulResetSchema,
  MAX_POINT_STEP_COUNT,
  RULE_RANGES,
  serveRuleSchema,
  sportKeySchema,
  type IntegerRange,
  type Rules,
} from '../rules';
import { teamSchema } from '../team';
import { SPORT_TEMPLATES } from '../templates';

/** The `message` of every validation issue. The UI translates it. */
export type FormErrorCode =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameDuplicate'
  | 'outOfRange'
  | 'periodLength'
  | 'pointSteps'
  | 'capBelowTarget'
  | 'decidingAboveTarget';

export const NUMBER_FIELD_RANGES = {
  targetScore: RULE_RANGES.targetScore,
  periods: RULE_RANGES.periods,
  foulLimit: RULE_RANGES.foulLimit,
  winBy: RULE_RANGES.winBy,
  scoreCap: RULE_RANGES.targetScore,
  decidingTarget: RULE_RANGES.targetScore,
  overtimeMinutes: { min: 1, max: RULE_RANGES.periodSeconds.max / 60 },
} as const satisfies Record<string, IntegerRange>;
export type NumberFieldName = keyof typeof NUMBER_FIELD_RANGES;

function reportIssue(context: z.RefinementCtx, code: FormErrorCode, path: string[] = []): never {
  context.addIssue({ code: 'custom', message: code, path });
  return z.NEVER;
}

function isInRange(value: number | null, { min, max }: IntegerRange): value is number {
  return value !== null && value >= min && value <= max;
}

function parseNumberField(text: string, name: NumberFieldName, context: z.RefinementCtx): number {
  const value = parseWholeNumber(text);
  return isInRange(value, NUMBER_FIELD_RANGES[name]) ? value : reportIssue(context, 'outOfRange');
}

function createRequiredField(name: NumberFieldName): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumberField(text, name, context));
}

function createOptionalField(name: NumberFieldName): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? null : parseNumberField(text, name, context),
    );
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

const periodLengthSchema = z
  .object({ minutes: z.string().trim(), seconds: z.string().trim() })
  .transform((fields, context) => {
    if (fields.minutes === '' && fields.seconds === '') {
      return null;
    }
    const minutes = parseWholeNumber(fields.minutes || '0');
    const seconds = parseWholeNumber(fields.seconds || '0');
    const totalSeconds = minutes === null || seconds === null ? null : minutes * 60 + seconds;
    return isInRange(totalSeconds, RULE_RANGES.periodSeconds)
      ? totalSeconds
      : reportIssue(context, 'periodLength', ['minutes']);
  });

export const rulesFormSchema = z
  .object({
    key: sportKeySchema,
    targetScore: createOptionalField('targetScore'),
    periods: createRequiredField('periods'),
    periodLength: periodLengthSchema,
    foulLimit: createOptionalField('foulLimit'),
    pointSteps: z
      .array(z.number())
      .transform((steps, context) =>
        isInRange(steps.length, { min: 1, max: MAX_POINT_STEP_COUNT })
          ? [...steps].sort((left, right) => left - right)
          : reportIssue(context, 'pointSteps'),
      ),
    winBy: createRequiredField('winBy'),
    scoreCap: createOptionalField('scoreCap'),
    decidingTarget: createOptionalField('decidingTarget'),
    serveRule: serveRuleSchema,
    clockDirection: clockDirectionSchema,
    overtimeMinutes: createOptionalField('overtimeMinutes'),
    foulReset: foulResetSchema,
  })
  .transform(({ periodLength, overtimeMinutes, ...fields }, context): Rules => {
    const { targetScore, scoreCap, decidingTarget } = fields;
    if (targetScore !== null && scoreCap !== null && scoreCap < targetScore) {
      return reportIssue(context, 'capBelowTarget', ['scoreCap']);
    }
    if (targetScore !== null && decidingTarget !== null && decidingTarget > targetScore) {
      return reportIssue(context, 'decidingAboveTarget', ['decidingTarget']);
    }
    return {
      ...SPORT_TEMPLATES[fields.key],
      ...fields,
      periodSeconds: periodLength,
      overtimeSeconds: overtimeMinutes === null ? null : overtimeMinutes * 60,
    };
  });

export const setupFormSchema = z.object({ teams: teamsFormSchema, rules: rulesFormSchema });

export type RulesFormValues = z.input<typeof rulesFormSchema>;
export type SetupFormValues = z.input<typeof setupFormSchema>;
export type SetupFormResult = z.output<typeof setupFormSchema>;
