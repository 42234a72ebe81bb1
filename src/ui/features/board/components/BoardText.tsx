import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography, type TypographyProps } from '@ui/shared/components/Typography';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

export const MIN_FONT_SIZE = 11;

interface BoardTextProps extends Omit<TypographyProps, 'tone'> {
  size: number;
  colour?: string;
  isUppercase?: boolean;
}

const styles = StyleSheet.create({ uppercase: { textTransform: 'uppercase' } });

/** Board text is already as large as the screen allows, so it ignores the system's text size. */
export function BoardText({
  size,
  colour = BOARD_COLOURS.text,
  isUppercase = false,
  style,
  ...typographyProps
}: BoardTextProps): ReactElement {
  return (
    <Typography
      variant="digits"
      allowFontScaling={false}
      style={[
        { fontSize: Math.max(MIN_FONT_SIZE, size), color: colour },
        isUppercase && styles.uppercase,
        style,
      ]}
      {...typographyProps}
    />
  );
}
