import { z } from 'zod';

import { consistentMatchSchema, matchSchema, type Match } from '@domain/match/match';
import type { IntactFields } from '@domain/match/recovery';
import { rulesSchema } from '@domain/match/rules';
import { matchSnapshotSchema } from '@domain/match/snapshot';
import { teamSchema } from '@domain/match/team';
import { parseJson } from '@domain/text/json';

/** A stored snapshot's fields, before validation. */
export type StoredFields = Record<string, unknown>;

const jsonObjectSchema = z.record(z.string(), z.unknown());
const flatMatchSchema = matchSchema.omit({ id: true, rules: true, home: true, away: true });
const profileSchema = teamSchema.pick({ name: true, photoUri: true, colour: true });

/** Without this, a field with a damaged name would silently take its default. */
const strictMatchSchema = consistentMatchSchema
  .safeExtend({ rules: rulesSchema.strict() })
  .strict();

/** Returns null if any field of `storedMatch` is damaged. */
export function parseIntactMatch(storedMatch: unknown): Match | null {
  return strictMatchSchema.safeParse(storedMatch).data ?? null;
}

/** Returns the last field called `name` in `text`, or no field if it is missing or malformed. */
function extractField(text: string, name: string): StoredFields {
  const startIndex = text.lastIndexOf(`"${name}":`);
  const remainder = startIndex === -1 ? '' : text.slice(startIndex);
  for (const delimiter of remainder.matchAll(/[,}]|$/g)) {
    const field = parseJson(`{${remainder.slice(0, delimiter.index)}}`, jsonObjectSchema);
    if (field) {
      return field;
    }
  }
  return {};
}

function extractFields(text: string, schema: z.ZodObject): StoredFields {
  return Object.assign({}, ...Object.keys(schema.shape).map(name => extractField(text, name)));
}

export function parseSnapshotFields(text: string): { fields: StoredFields; isMalformed: boolean } {
  const fields = parseJson(text, jsonObjectSchema);
  return { fields: fields ?? extractFields(text, matchSnapshotSchema), isMalformed: !fields };
}

/** Returns the fields of `schema` that are present and valid in `text`, which may be malformed. */
function extractValidFields<Schema extends z.ZodObject>(
  text: string,
  schema: Schema,
): Partial<z.infer<Schema>> {
  const entries = Object.entries(extractFields(text, schema)).filter(
    ([name, value]) => schema.shape[name].safeParse(value).success,
  );
  return Object.fromEntries(entries) as Partial<z.infer<Schema>>;
}

/** Reads what it can of the match in a damaged snapshot. */
export function extractIntactFields(snapshotText: string, matchId: string): IntactFields {
  // Undo steps and serve choices reuse the names of the match's fields. They follow `eventCount`.
  const [matchText = ''] = snapshotText.split('"eventCount":');
  // The teams' fields have the same names. Either the away team's label or its id separates them.
  const awayStart = matchText.search(new RegExp(`"away":\\{|"${matchId}-away"|$`));
  return {
    match: extractValidFields(matchText, flatMatchSchema),
    rules: extractValidFields(matchText, rulesSchema),
    home: extractValidFields(matchText.slice(0, awayStart), profileSchema),
    away: extractValidFields(matchText.slice(awayStart), profileSchema),
  };
}
