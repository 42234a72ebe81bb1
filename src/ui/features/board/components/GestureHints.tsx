import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { CONTROL_MARGIN, type BoardLayout } from '../boardLayout';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { BoardButton } from './BoardButton';
import { BoardText } from './BoardText';

const HINTS = [
  { key: 'tap', icon: 'gesture-tap' },
  { key: 'swipe', icon: 'gesture-swipe-down' },
  { key: 'hold', icon: 'gesture-tap-hold' },
] as const;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: { backgroundColor: BOARD_COLOURS.panel },
  hint: { flexDirection: 'row', alignItems: 'center' },
});

/** Places the card where two scores of 0 leave room. */
function getPlacement({ arrangement, half, insets }: BoardLayout): ViewStyle {
  switch (arrangement) {
    case 'notches':
      return StyleSheet.absoluteFill;
    case 'column':
      return { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' };
    case 'band':
      return {
        right: insets.right + CONTROL_MARGIN,
        bottom: insets.bottom,
        height: half.height - half.header.height,
      };
  }
}

/** Takes no touches: a tap on the card scores for the team below it. */
export function GestureHints(): ReactElement {
  const { t } = useTranslation();
  const layout = useBoardLayout();
  const size = 0.31 * layout.controlSize;
  const cardStyle = {
    maxWidth: (layout.arrangement === 'band' ? 8.2 : 14) * size,
    padding: size / 2,
    gap: size / 3,
    borderRadius: size,
  };
  return (
    <View style={[styles.layer, getPlacement(layout)]}>
      <View testID="gesture-hints" style={[styles.card, cardStyle]}>
        {HINTS.map(({ key, icon }) => (
          <View key={key} style={[styles.hint, { gap: size / 3 }]}>
            <Icon name={icon} size={1.5 * size} colour={BOARD_COLOURS.highlight} />
            <BoardText size={size} style={layoutStyles.shrink}>
              {t(`board.hints.${key}`)}
            </BoardText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Stands beside the menu, because nothing transient may take a touch in a team's half. */
export function DismissHintsButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useBoardLayout();
  return (
    <BoardButton icon="close" label={t('board.hints.dismiss')} onPress={onPress}>
      <BoardText size={0.28 * controlSize} colour={BOARD_COLOURS.highlight}>
        {t('board.hints.title')}
      </BoardText>
    </BoardButton>
  );
}
