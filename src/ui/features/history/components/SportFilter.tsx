import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPORT_KEYS, type SportKey } from '@domain/match/rules';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';
import { SPACING } from '@ui/shared/theme/metrics';

interface SportFilterProps {
  selected: SportKey | null;
  onSelect(sport: SportKey | null): void;
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
});

export function SportFilter({ selected, onSelect }: SportFilterProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  // Any other chip is selected by a tap, so it is already in view.
  useEffect(() => {
    if (selected === null) {
      scrollViewRef.current?.scrollTo({ x: 0 });
    }
  }, [selected]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
    >
      <ChoiceChips
        label={t('setup.sport')}
        options={[null, ...SPORT_KEYS]}
        selected={selected}
        getOptionLabel={sport => t(sport === null ? 'history.all' : `sports.${sport}`)}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}
