import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardText, DisplayBoard, useBoardMetrics } from '@ui/features/board';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppContext, useAppSelector } from '@ui/shared/hooks/store';
import { useHasElapsed } from '@ui/shared/hooks/timing';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { BoardStrip, selectStripKind } from './BoardStrip';
import { ConnectionDot } from './ConnectionDot';

const NAME_VISIBLE_MS = 3000;
/** Long enough to copy the address. */
const HINT_VISIBLE_MS = 15_000;

interface LinkedBoardProps {
  /** Null while the display shows a passcode. */
  controllerName: string | null;
  onOpenOptions(): void;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: BOARD_COLOURS.panel },
  toastLayer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: BOARD_COLOURS.control,
  },
});

/** The display's board, with the link's dot and notices. */
export function LinkedBoard({ controllerName, onOpenOptions }: LinkedBoardProps): ReactElement {
  const stripKind = useAppSelector(selectStripKind);
  const [isHintVisible, showHint] = useDotHint();
  const hasStrip = stripKind !== null || isHintVisible;
  const insets = useSafeAreaInsets();
  const boardInsets = useMemo(
    () => (hasStrip ? { ...insets, bottom: 0 } : insets),
    [insets, hasStrip],
  );
  return (
    <View style={styles.page}>
      <View style={layoutStyles.fill}>
        <SafeAreaInsetsContext value={boardInsets}>
          <DisplayBoard
            statusControl={
              <ConnectionDot
                controllerName={controllerName}
                onTap={showHint}
                onHold={onOpenOptions}
              />
            }
          />
        </SafeAreaInsetsContext>
        {controllerName !== null && (
          <ControllerNameToast key={controllerName} name={controllerName} />
        )}
      </View>
      {hasStrip && <BoardStrip kind={stripKind} isHintVisible={isHintVisible} />}
    </View>
  );
}

/** Returns whether the dot's hint is visible, and a function that shows it for a while. */
function useDotHint(): [boolean, () => void] {
  const { time } = useAppContext().services;
  const [tapCount, setTapCount] = useState(0);
  useEffect(
    () => (tapCount > 0 ? time.startTimer(() => setTapCount(0), HINT_VISIBLE_MS) : undefined),
    [tapCount, time],
  );
  return [tapCount > 0, useCallback(() => setTapCount(count => count + 1), [])];
}

function ControllerNameToast({ name }: { name: string }): ReactElement | null {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const bottom = useSafeAreaInsets().bottom + SPACING.xs;
  return useHasElapsed(NAME_VISIBLE_MS) ? null : (
    <View style={[styles.toastLayer, { bottom }]}>
      <View style={styles.toast}>
        <BoardText variant="control" size={16 * scale} style={layoutStyles.centredText}>
          {t('display.controlledBy', { name })}
        </BoardText>
      </View>
    </View>
  );
}
