import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rules } from '@domain/match/rules';
import { matchesPreset, type RulesPreset } from '@domain/match/setup/presets';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';

interface RulePresetsProps {
  presets: RulesPreset[];
  rules: Rules;
  onSelect(preset: RulesPreset): void;
}

export function RulePresets({ presets, rules, onSelect }: RulePresetsProps): ReactElement {
  const { t } = useTranslation();
  const [tappedPreset, setTappedPreset] = useState<RulesPreset | null>(null);
  // The last used rules can also match a format.
  const matchingPresets = presets.filter(preset => matchesPreset(rules, preset));
  return (
    <ChoiceChips
      label={t('setup.format')}
      options={presets}
      selected={matchingPresets.find(preset => preset === tappedPreset) ?? matchingPresets.at(-1)}
      getOptionLabel={preset =>
        preset.kind === 'format'
          ? `${preset.rules.periods} × ${preset.rules.targetScore}`
          : t(`setup.presets.${preset.kind}`)
      }
      onSelect={preset => {
        setTappedPreset(preset);
        onSelect(preset);
      }}
    />
  );
}
