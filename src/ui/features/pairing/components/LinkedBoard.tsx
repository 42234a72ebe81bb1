import { useMemo, useReducer, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectDisplayStatus } from '@state/link/display/displaySlice';
import { BoardText, DisplayBoard, useBoardMetrics } from '@ui/features/board';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useHasElapsed } from '@ui/shared/hooks/timing';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { AddressLine, BoardStrip, selectStripKind } from './BoardStrip';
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
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: BOARD_COLOURS.control,
  },
});

/** The display's board, with the link's dot and notices. */
export function LinkedBoard({ controllerName, onOpenOptions }: LinkedBoardProps): ReactElement {
  const { t } = useTranslation();
  const stripKind = useAppSelector(selectStripKind);
  const [dotTapCount, countDotTap] = useReducer((count: number) => count + 1, 0);
  const insets = useSafeAreaInsets();
  const boardInsets = useMemo(
    () => (stripKind ? { ...insets, bottom: 0 } : insets),
    [insets, stripKind],
  );
  return (
    <View style={styles.page}>
      <View style={layoutStyles.fill}>
        <SafeAreaInsetsContext value={boardInsets}>
          <DisplayBoard
            statusControl={
              <ConnectionDot
                controllerName={controllerName}
                onTap={countDotTap}
                onHold={onOpenOptions}
              />
            }
          />
        </SafeAreaInsetsContext>
        {controllerName !== null && (
          <Toast
            key={controllerName}
            message={t('display.controlledBy', { name: controllerName })}
            visibleMs={NAME_VISIBLE_MS}
          />
        )}
        {dotTapCount > 0 && <DotHint key={dotTapCount} />}
      </View>
      {stripKind && <BoardStrip kind={stripKind} />}
    </View>
  );
}

function DotHint(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDisplayStatus);
  const isAddressInStrip = status !== 'connected' && status !== 'reconnecting';
  return (
    <Toast message={t('display.holdHint')} visibleMs={HINT_VISIBLE_MS}>
      {!isAddressInStrip && <AddressLine />}
    </Toast>
  );
}

interface ToastProps {
  message: string;
  visibleMs: number;
  children?: ReactNode;
}

function Toast({ message, visibleMs, children }: ToastProps): ReactElement | null {
  const { scale } = useBoardMetrics();
  return useHasElapsed(visibleMs) ? null : (
    <View style={[styles.toastLayer, { bottom: 64 * scale }]}>
      <View style={styles.toast}>
        <BoardText variant="control" size={16 * scale} style={layoutStyles.centredText}>
          {message}
        </BoardText>
        {children}
      </View>
    </View>
  );
}
