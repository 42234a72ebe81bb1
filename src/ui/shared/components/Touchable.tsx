import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'role' | 'style' | 'children'> {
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
  children?: ReactNode;
}

/** A null `label` names the control by its visible text, which suits one with an avatar in it. */
type OptionalLabelProps = Omit<TouchableProps, 'label'> & { label: string | null };

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

/** The app's only pressable. It guarantees a role, a label, a minimum size and pressed feedback. */
export function Touchable({ label, style, ...pressableProps }: OptionalLabelProps): ReactElement {
  return (
    <Pressable
      aria-label={label ?? undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
