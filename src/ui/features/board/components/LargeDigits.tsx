import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { Typography } from '@ui/shared/components/Typography';
import { FONT_FAMILIES } from '@ui/shared/theme/fonts';

import { ASCENT, CAP_HEIGHT, DIGIT_WIDTH } from '../fontMetrics';
import type { Size } from '../hooks/useMeasuredSize';

/**
 * Android 9 made Skia the default renderer. The OpenGL renderer before it skips any glyph that is
 * taller than its cache texture, which can be as small as 512 px.
 */
const FIRST_SKIA_API_LEVEL = 28;
/** Round digits overshoot the cap height. */
const INK_HEIGHT = CAP_HEIGHT + 0.02;
/** Glyphs are rounded to whole pixels, and a digit that did not fit would wrap out of view. */
const ROUNDING_MARGIN = 4;

interface LargeDigitsProps {
  testID: string;
  value: number;
  /** The number of digits to leave room for, so that both teams' scores have one size. */
  digitCount: number;
  area: Size;
  colour: string;
}

const styles = StyleSheet.create({
  // The line box is taller than the digits. A smaller line height would clip them on iOS.
  line: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
});

/** Draws `value` as large as fits in `area`, which is centred in its parent. */
export function LargeDigits({
  testID,
  value,
  digitCount,
  area,
  colour,
}: LargeDigitsProps): ReactElement {
  const sizeForWidth = (area.width - ROUNDING_MARGIN) / (DIGIT_WIDTH * digitCount);
  // Android rejects a font size of zero.
  const fontSize = Math.max(1, Math.min(area.height / INK_HEIGHT, sizeForWidth));
  const baseline = (area.height + fontSize * CAP_HEIGHT) / 2;
  if (Platform.OS === 'android' && Platform.Version < FIRST_SKIA_API_LEVEL) {
    // react-native-svg converts text to paths, which bypass the glyph cache.
    return (
      <Svg {...area} testID={testID} aria-label={String(value)}>
        <SvgText
          x={area.width / 2}
          y={baseline}
          textAnchor="middle"
          fill={colour}
          fontFamily={FONT_FAMILIES.condensed}
          fontFeatureSettings="'tnum'"
          fontSize={fontSize}
        >
          {value}
        </SvgText>
      </Svg>
    );
  }
  return (
    <Typography
      testID={testID}
      variant="digits"
      allowFontScaling={false}
      style={[styles.line, { top: baseline - fontSize * ASCENT, fontSize, color: colour }]}
    >
      {value}
    </Typography>
  );
}
