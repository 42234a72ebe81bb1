import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { getRulesRefusal } from '@domain/match/ruleEdits';
import type { Rules } from '@domain/match/rules';
import { listFormatPresets } from '@domain/match/setup/presets';
import {
  createDraft,
  isDraftDirty,
  parseDraft,
  type RulesDraft,
} from '@domain/match/setup/rulesDraft';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { useAppContext } from '@ui/shared/hooks/store';
import { describeRulesRefusal } from '@ui/shared/i18n/matchText';

import { EditSheet } from './EditSheet';
import { RulesEditor } from './RulesEditor';

interface EditRulesSheetProps {
  match: Match;
  /** Called only with rules that the match accepts. */
  onSave(rules: Rules): void;
  onClose(): void;
}

export function EditRulesSheet({ match, onSave, onClose }: EditRulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const [draft, setDraft] = useState(() => createDraft(match.rules));
  const [presets] = useState(() => listFormatPresets(match.sport));
  const [submitCount, setSubmitCount] = useState(0);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  function changeDraft(nextDraft: RulesDraft): void {
    setDraft(nextDraft);
    setRefusalMessage(null);
  }

  function submitRules(): void {
    setSubmitCount(submitCount + 1);
    const rules = parseDraft(draft);
    if (rules === null) {
      return;
    }
    const refusal = getRulesRefusal(match, rules, clock.getNowMs());
    if (refusal === null) {
      onSave(rules);
    } else {
      setRefusalMessage(describeRulesRefusal(t, match, refusal));
    }
  }

  return (
    <EditSheet
      title={t('actions.editRules')}
      isDirty={isDraftDirty(draft)}
      onSubmit={submitRules}
      onClose={onClose}
    >
      <ErrorText message={refusalMessage} revealKey={submitCount} />
      <RulesEditor
        draft={draft}
        presets={presets}
        submitCount={submitCount}
        onChange={changeDraft}
      />
    </EditSheet>
  );
}
