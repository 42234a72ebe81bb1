import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMeasuredSize } from '@ui/features/board';
import { Touchable, type TouchableProps } from '@ui/shared/components/Touchable';
import type { Tone } from '@ui/shared/components/Typography';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { FixedText } from './FixedText';

/** Readings up to "10:00" share one size. */
const USUAL_READING_LENGTH = 5;
/** The mean advance of a reading's digits and colon, in em. */
const CHARACTER_WIDTH = 0.48;

interface TimerButtonProps extends Omit<TouchableProps, 'role' | 'style' | 'children'> {
  heading: ReactNode;
  reading: { testID: string; text: string; tone: Tone };
  footer: ReactNode;
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

/** The digits of the clock or the countdown. Screen readers say its text, then `label` as a hint. */
export function TimerButton({
  label,
  heading,
  reading,
  footer,
  ...touchableProps
}: TimerButtonProps): ReactElement {
  const { toggleHeight } = useControllerMetrics();
  const [size, handleLayout] = useMeasuredSize();
  const widthEm = CHARACTER_WIDTH * Math.max(USUAL_READING_LENGTH, reading.text.length);
  const fontSize = Math.min(0.54 * toggleHeight, (size?.width ?? Infinity) / widthEm);
  return (
    <Touchable
      role="button"
      label={null}
      accessibilityHint={label}
      style={styles.button}
      onLayout={handleLayout}
      {...touchableProps}
    >
      {heading}
      <FixedText testID={reading.testID} tone={reading.tone} size={fontSize}>
        {reading.text}
      </FixedText>
      {footer}
    </Touchable>
  );
}
