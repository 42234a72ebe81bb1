import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectDisplayAddress } from '@state/link/display/displayAddress';
import { BoardText, DisplayBoard, useBoardMetrics } from '@ui/features/board';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useHasElapsed } from '@ui/shared/hooks/timing';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { ConnectionDot } from './ConnectionDot';

const TOAST_VISIBLE_MS = 3000;

export interface LinkedDisplayProps {
  controllerName: string;
  onOpenOptions(): void;
}

const styles = StyleSheet.create({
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
    backgroundColor: BOARD_COLOURS.panel,
  },
});

/** The board of a paired display. Its only control is the connection dot. */
export function LinkedBoard({ controllerName, onOpenOptions }: LinkedDisplayProps): ReactElement {
  const { t } = useTranslation();
  const address = useAppSelector(selectDisplayAddress);
  const [dotTapCount, countDotTap] = useReducer((count: number) => count + 1, 0);

  const connectionDot = (
    <ConnectionDot controllerName={controllerName} onTap={countDotTap} onHold={onOpenOptions} />
  );

  return (
    <>
      <DisplayBoard statusControl={connectionDot} />
      <Toast
        key={dotTapCount}
        message={
          dotTapCount === 0
            ? t('display.controlledBy', { name: controllerName })
            : [t('display.holdHint'), address].filter(Boolean).join('\n')
        }
      />
    </>
  );
}

function Toast({ message }: { message: string }): ReactElement | null {
  const { scale } = useBoardMetrics();
  return useHasElapsed(TOAST_VISIBLE_MS) ? null : (
    <View style={[styles.toastLayer, { bottom: 88 * scale }]}>
      <View style={styles.toast}>
        <BoardText variant="control" size={18 * scale} style={layoutStyles.centredText}>
          {message}
        </BoardText>
      </View>
    </View>
  );
}
