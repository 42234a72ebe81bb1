import type { Rules } from '../rules';
import type { FormErrorCode } from './formErrorCode';
import { prefillRules } from './prefill';
import { PREREQUISITES, VALUE_CONSTRAINTS, type Constraint } from './ruleConstraints';
import {
  formatRuleFields,
  hasText,
  isTextField,
  parseRuleField,
  RULE_FIELD_NAMES,
  type RuleErrors,
  type RuleFieldName,
  type RuleFields,
} from './ruleFields';

/** A rules form's state. Prefilled values are derived from it, so they cannot overwrite an edit. */
export interface RulesDraft {
  base: Rules;
  /** The fields that the user has touched, exactly as entered. */
  edits: Partial<RuleFields>;
}

export interface EvaluatedDraft {
  /** Playable only if `errors` is empty. */
  rules: Rules;
  errors: RuleErrors;
  fields: RuleFields;
  visibleFieldNames: RuleFieldName[];
}

export function createDraft(base: Rules): RulesDraft {
  return { base, edits: {} };
}

export function editDraft({ base, edits }: RulesDraft, fields: Partial<RuleFields>): RulesDraft {
  return { base, edits: { ...edits, ...fields } };
}

export function isDraftDirty({ base, edits }: RulesDraft): boolean {
  const fields = formatRuleFields(prefillRules(base, {}));
  return JSON.stringify({ ...fields, ...edits }) !== JSON.stringify(fields);
}

function parseEdits({ base, edits }: RulesDraft): {
  typed: Partial<Rules>;
  parseErrors: RuleErrors;
} {
  const fields = { ...formatRuleFields(base), ...edits };
  const typed: Partial<Rules> = {};
  const parseErrors: RuleErrors = {};
  for (const name of RULE_FIELD_NAMES.filter(fieldName => fieldName in edits)) {
    const result = parseRuleField(fields, name);
    if ('error' in result) {
      parseErrors[name] = result.error;
    } else {
      Object.assign(typed, { [name]: result.value });
    }
  }
  return { typed, parseErrors };
}

export function evaluateDraft(draft: RulesDraft): EvaluatedDraft {
  const { base, edits } = draft;
  const { typed, parseErrors } = parseEdits(draft);
  const rules = prefillRules(base, typed);

  function findViolation(constraints: Constraint[] = []): FormErrorCode | undefined {
    return constraints.find(
      ({ inputs, isMet }) => inputs.every(input => !parseErrors[input]) && !isMet(rules),
    )?.error;
  }

  function validateField(name: RuleFieldName): FormErrorCode | undefined {
    const unmetPrerequisite = findViolation(PREREQUISITES[name]);
    if (isTextField(name) && hasText(edits[name] ?? '')) {
      return unmetPrerequisite ?? parseErrors[name] ?? findViolation(VALUE_CONSTRAINTS[name]);
    }
    return unmetPrerequisite ? undefined : parseErrors[name];
  }

  const errorEntries = RULE_FIELD_NAMES.map(name => [name, validateField(name)]);
  return {
    rules,
    errors: Object.fromEntries(errorEntries.filter(([, error]) => error !== undefined)),
    fields: { ...formatRuleFields(rules), ...edits },
    visibleFieldNames: RULE_FIELD_NAMES.filter(
      name => (isTextField(name) && name in edits) || !findViolation(PREREQUISITES[name]),
    ),
  };
}

/** Returns the rules to play, or null if any field is refused. */
export function parseDraft(draft: RulesDraft): Rules | null {
  const { rules, errors } = evaluateDraft(draft);
  return Object.keys(errors).length === 0 ? rules : null;
}
