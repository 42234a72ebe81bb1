import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyGameFormat, changeTargetScore, matchesGameFormat } from '@domain/match/setup/prefill';
import { GAME_FORMATS, SPORT_TEMPLATES } from '@domain/match/templates';
import { ListCard } from '@ui/shared/components/Card';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';

import { useRulesForm } from '../hooks/useRulesForm';
import { NumberRule } from './NumberRule';
import { PeriodLengthRule } from './PeriodLengthRule';
import { RuleRow } from './RuleRow';

export function RulesCard(): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useRulesForm();
  const formats = GAME_FORMATS[values.key];
  const { gameName } = SPORT_TEMPLATES[values.key];
  return (
    <ListCard>
      {formats && (
        <RuleRow label={t('setup.format')}>
          <ChoiceChips
            label={t('setup.format')}
            options={formats}
            selected={formats.find(format => matchesGameFormat(values, format))}
            getOptionLabel={format => `${format.periods} × ${format.targetScore}`}
            onSelect={format => setValues(applyGameFormat(values, format))}
          />
        </RuleRow>
      )}
      <NumberRule
        isOptional
        name="targetScore"
        onChangeText={text => setValues(changeTargetScore(values, text))}
      />
      <NumberRule
        name="periods"
        hint={values.targetScore === '' ? undefined : t(`setup.periodsHint.${gameName}`)}
      />
      <PeriodLengthRule />
      <NumberRule isOptional name="foulLimit" />
    </ListCard>
  );
}
