import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { layoutStyles } from './layoutStyles';

export interface ChoiceChipsProps<Option> {
  label: string;
  options: readonly Option[];
  selected: Option | null | undefined;
  getOptionLabel(option: Option): string;
  onSelect(option: Option): void;
}

export function ChoiceChips<Option>({
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
}: ChoiceChipsProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
      {options.map(option => (
        <Chip
          key={getOptionLabel(option)}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === selected}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}
