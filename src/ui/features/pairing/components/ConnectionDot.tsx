import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectDisplayStatus } from '@state/link/display/displaySlice';
import { BoardText, useBoardMetrics } from '@ui/features/board';
import { LinkStatusIcon } from '@ui/shared/components/LinkStatusIcon';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAppSelector } from '@ui/shared/hooks/store';

const HOLD_MS = 2000;

interface ConnectionDotProps {
  controllerName: string;
  onTap(): void;
  onHold(): void;
}

const styles = StyleSheet.create({ dot: { alignItems: 'center', justifyContent: 'center' } });

function ConnectionDotView({ controllerName, onTap, onHold }: ConnectionDotProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const status = useAppSelector(selectDisplayStatus);
  const statusText = t(`linkStatus.${status}`);
  return (
    <Touchable
      role="button"
      testID="link-status"
      aria-live="polite"
      label={`${statusText}, ${t('display.controlledBy', { name: controllerName })}`}
      accessibilityActions={[{ name: 'options', label: t('display.options') }]}
      delayLongPress={HOLD_MS}
      style={styles.dot}
      onAccessibilityAction={onHold}
      onPress={onTap}
      onLongPress={onHold}
    >
      <LinkStatusIcon status={status} size={20 * scale} />
      {status !== 'connected' && <BoardText size={13 * scale}>{statusText}</BoardText>}
    </Touchable>
  );
}

export const ConnectionDot = memo(ConnectionDotView);
