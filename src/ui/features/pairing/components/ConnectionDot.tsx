import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectIsControllerAsleep } from '@state/link/display/displaySlice';
import { useBoardMetrics } from '@ui/features/board';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAppSelector } from '@ui/shared/hooks/store';

import { selectShownDisplayStatus } from '../shownStatus';
import { LinkStatusIcon } from './LinkStatusIcon';

const HOLD_MS = 2000;

interface ConnectionDotProps {
  controllerName: string | null;
  onTap(): void;
  onHold(): void;
}

const styles = StyleSheet.create({ dot: { alignItems: 'center', justifyContent: 'center' } });

function ConnectionDotView({ controllerName, onTap, onHold }: ConnectionDotProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const status = useAppSelector(selectShownDisplayStatus);
  const detailKey = useAppSelector(selectIsControllerAsleep) ? 'controllerAsleep' : 'controlledBy';
  const labelParts = [
    t(`linkStatus.${status}`),
    controllerName !== null && t(`display.${detailKey}`, { name: controllerName }),
  ];
  return (
    <Touchable
      role="button"
      testID="link-status"
      aria-live="polite"
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'options', label: t('display.options') }]}
      delayLongPress={HOLD_MS}
      style={styles.dot}
      onAccessibilityAction={onHold}
      onPress={onTap}
      onLongPress={onHold}
    >
      <LinkStatusIcon status={status} size={20 * scale} />
    </Touchable>
  );
}

export const ConnectionDot = memo(ConnectionDotView);
