import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { BoardCard } from './BoardCard';
import { BoardText } from './BoardText';

const HINTS = [
  { key: 'tap', icon: 'gesture-tap' },
  { key: 'swipe', icon: 'gesture-swipe-down' },
  { key: 'hold', icon: 'gesture-tap-hold' },
] as const;

const styles = StyleSheet.create({ hint: { alignItems: 'center', paddingVertical: 2 } });

export function GestureHints(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  return (
    <BoardCard testID="gesture-hints" scale={scale}>
      {HINTS.map(({ key, icon }) => (
        <View key={key} style={styles.hint}>
          <Icon name={icon} size={20 * scale} colour={BOARD_COLOURS.highlight} />
          <BoardText variant="caption" size={12.5 * scale} style={layoutStyles.centredText}>
            {t(`board.hints.${key}`)}
          </BoardText>
        </View>
      ))}
    </BoardCard>
  );
}
