import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMainFieldNames } from '@domain/match/setup/mainFields';
import { applyPreset, type RulesPreset } from '@domain/match/setup/presets';
import type { RuleErrors, RuleFields } from '@domain/match/setup/ruleFields';
import { editDraft, evaluateDraft, type RulesDraft } from '@domain/match/setup/rulesDraft';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { useScrollIntoView } from '@ui/shared/components/FormScrollView';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { describeRules } from '@ui/shared/i18n/rulesText';

import { formStyles } from './formStyles';
import { MainRules } from './MainRules';
import { MoreRules } from './MoreRules';
import { RulePresets } from './RulePresets';

interface RulesEditorProps {
  draft: RulesDraft;
  presets: RulesPreset[];
  /** Each submission shows the errors and scrolls to the first. */
  submitCount: number;
  onChange(draft: RulesDraft): void;
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between', rowGap: 0 } });

export function RulesEditor({
  draft,
  presets,
  submitCount,
  onChange,
}: RulesEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [wasJustExpanded, setWasJustExpanded] = useState(false);
  const moreRulesRef = useScrollIntoView(wasJustExpanded || null);
  // Other fields' errors wait for the next submission, so that typing never scrolls the form.
  const [submittedErrors, setSubmittedErrors] = useState<RuleErrors>({});
  const evaluation = evaluateDraft(draft);
  const { rules, errors, visibleFieldNames } = evaluation;
  const mainNames = listMainFieldNames(draft.base);
  const otherNames = visibleFieldNames.filter(name => !mainNames.includes(name));
  const shownErrors = Object.entries(errors).filter(([name]) => name in submittedErrors);
  const listProps = {
    evaluation: { ...evaluation, errors: Object.fromEntries(shownErrors) },
    submitCount,
    onEdit: (fields: Partial<RuleFields>) => onChange(editDraft(draft, fields)),
  };

  useOnChange(submitCount, () => {
    setSubmittedErrors(errors);
    setWasJustExpanded(false);
    if (otherNames.some(name => name in errors)) {
      setIsExpanded(true);
    }
  });

  function toggleMoreRules(): void {
    setIsExpanded(!isExpanded);
    setWasJustExpanded(!isExpanded);
  }

  return (
    <>
      <Card style={formStyles.card}>
        <Typography testID="rules-sentence" variant="caption">
          {Object.keys(errors).length === 0 ? describeRules(t, rules) : t('setup.checkRules')}
        </Typography>
        <MainRules names={mainNames} {...listProps} />
        <View style={[layoutStyles.wrappingRow, styles.actions]}>
          {presets.length > 0 && (
            <RulePresets
              presets={presets}
              rules={rules}
              onSelect={preset => onChange(applyPreset(draft, preset))}
            />
          )}
          <Button
            variant="link"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('setup.moreRules')}
            aria-expanded={isExpanded}
            onPress={toggleMoreRules}
          />
        </View>
      </Card>
      {isExpanded && (
        <View ref={moreRulesRef} testID="more-rules">
          <MoreRules names={otherNames} {...listProps} />
        </View>
      )}
    </>
  );
}
