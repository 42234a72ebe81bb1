import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const OPEN_OFFSET = -100;
const ACTIVATION_DISTANCE = 12;

interface SwipeToDeleteProps {
  itemId: string;
  onDelete(): void;
  children: ReactNode;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: -OPEN_OFFSET - SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.dangerFill,
  },
}));

/** Gesture Handler's Swipeable would do, but mounting one for each row makes History slow to open. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(setIsRevealed, true),
    onUpdate: event => offset.set(clamp(offset.get() + event.changeX, OPEN_OFFSET, 0)),
    onDeactivate: () => {
      const staysOpen = offset.get() < OPEN_OFFSET / 2;
      offset.set(withTiming(staysOpen ? OPEN_OFFSET : 0, { duration: 150 }));
      scheduleOnRN(setIsRevealed, staysOpen);
    },
  });

  function closeRow(): void {
    offset.set(0);
    setIsRevealed(false);
  }

  function requestDeletion(): void {
    closeRow();
    onDelete();
  }

  // FlashList reuses this row for other items, which must not inherit its open state.
  useOnChange(itemId, closeRow);

  return (
    <View>
      {isRevealed && (
        <Touchable
          role="button"
          label={t('common.delete')}
          style={styles.button}
          onPress={requestDeletion}
        >
          <Icon name="trash-can-outline" tone="onDangerFill" />
          <Typography variant="control" tone="onDangerFill" maxFontSizeMultiplier={1.2}>
            {t('common.delete')}
          </Typography>
        </Touchable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
