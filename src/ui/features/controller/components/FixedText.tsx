import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography, type TypographyProps } from '@ui/shared/components/Typography';

interface FixedTextProps extends TypographyProps {
  size: number;
  /** Overrides `tone`, for text on a team's colour. */
  colour?: string;
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });

/** One line that ignores the system's text size, since the controller is full and never scrolls. */
export function FixedText({ size, colour, style, ...textProps }: FixedTextProps): ReactElement {
  return (
    <Typography
      variant="digits"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { fontSize: size }, colour !== undefined && { color: colour }, style]}
      {...textProps}
    />
  );
}
