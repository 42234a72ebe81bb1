import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPORT_KEYS, type SportKey } from '@domain/match/rules';
import { Chip } from '@ui/shared/components/Chip';
import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';

import { useIsFormNarrow } from '../hooks/useIsFormNarrow';
import { FORM_GAP } from './formStyles';

interface SportPickerProps {
  selected: SportKey;
  onSelect(sport: SportKey): void;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -FORM_GAP / 2 },
  // Three to a row, or fewer when large text needs the room.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: FORM_GAP / 2 },
  narrowCell: { minWidth: '26%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 3,
  },
});

export function SportPicker({ selected, onSelect }: SportPickerProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsFormNarrow();
  return (
    <View role="radiogroup" aria-label={t('setup.sport')} style={styles.grid}>
      {SPORT_KEYS.map(key => (
        <View key={key} style={[styles.cell, isNarrow && styles.narrowCell]}>
          <Chip
            role="radio"
            testID={`sport-${key}`}
            label={t(`sports.${key}`)}
            isSelected={key === selected}
            leading={
              <Icon
                name={SPORT_ICONS[key]}
                size={20}
                tone={key === selected ? 'onAccent' : 'text'}
              />
            }
            style={styles.tile}
            onPress={() => onSelect(key)}
          />
        </View>
      ))}
    </View>
  );
}
