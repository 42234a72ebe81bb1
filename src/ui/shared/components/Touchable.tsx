import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppContext } from '../hooks/store';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import type { Point } from '../touch/touchGuard';
import { useTouchGuard } from '../touch/TouchGuardProvider';

const MEANING_CHANGE_LOCKOUT_MS = 1000;

export interface TouchableProps extends Omit<
  PressableProps,
  'role' | 'style' | 'onPress' | 'children'
> {
  role: 'button' | 'radio' | 'checkbox' | 'switch';
  label: string;
  /** Counts every tap, however fast. Any other control acts once on a double tap. */
  isRepeatable?: boolean;
  /**
   * When the control's meaning changed, or will change, without a touch, in the time of
   * `AppContext.clock`. It ignores touches for a second from then.
   */
  meaningChangedAt?: number | null;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children?: ReactNode;
}

/** A null `label` names the control by its visible text, which suits a card or a row. */
type OptionalLabelProps = Omit<TouchableProps, 'label'> & { label: string | null };

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

/** Returns null for a press by a screen reader or a keyboard, which has no position. */
function getTouchPoint(event: Partial<GestureResponderEvent> | undefined): Point | null {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX === 0 && pageY === 0 ? null : { x: pageX, y: pageY };
}

/** The app's only pressable. It guarantees a role, a label, a minimum size and pressed feedback. */
export function Touchable({
  label,
  isRepeatable = false,
  meaningChangedAt = null,
  style,
  onPress,
  ...pressableProps
}: OptionalLabelProps): ReactElement {
  const guard = useTouchGuard();
  const { clock } = useAppContext();

  function hasMeaningJustChanged(): boolean {
    const elapsedMs = clock.getNowMs() - (meaningChangedAt ?? -Infinity);
    return elapsedMs >= 0 && elapsedMs < MEANING_CHANGE_LOCKOUT_MS;
  }

  function handlePress(event: GestureResponderEvent): void {
    const point = getTouchPoint(event);
    if (point !== null) {
      if (hasMeaningJustChanged()) {
        return;
      }
      guard.recordTouch(point);
      if (!isRepeatable) {
        guard.reportChange();
      }
    }
    onPress?.();
  }

  return (
    <Pressable
      aria-label={label ?? undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={handlePress}
      // Without a handler, VoiceOver activates a control by a simulated touch.
      onAccessibilityTap={pressableProps.disabled ? undefined : () => onPress?.()}
      {...pressableProps}
    />
  );
}
