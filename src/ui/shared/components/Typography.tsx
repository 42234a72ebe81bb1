import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from '../theme/fonts';
import { usePalette } from '../theme/themedStyles';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'danger' | 'onDangerFill';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof variantStyles;
  tone?: Tone;
}

const variantStyles = StyleSheet.create({
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 34 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 21 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 17 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  control: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  digits: {
    fontFamily: FONT_FAMILIES.condensed,
    fontSize: 26,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});

export function Typography({
  variant = 'body',
  tone = 'text',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  return <Text style={[variantStyles[variant], { color: palette[tone] }, style]} {...textProps} />;
}
