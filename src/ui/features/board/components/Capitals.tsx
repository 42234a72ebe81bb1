import type { ComponentProps, ReactElement } from 'react';

import { ASCENT, CAP_HEIGHT, DESCENT } from '../fontMetrics';
import { BoardText } from './BoardText';

interface CapitalsProps extends Omit<ComponentProps<typeof BoardText>, 'size' | 'style'> {
  height: number;
}

/** Digits and capitals of an exact `height`. The rest of their line box takes no space. */
export function Capitals({ height, ...textProps }: CapitalsProps): ReactElement {
  const size = height / CAP_HEIGHT;
  const margins = { marginTop: (CAP_HEIGHT - ASCENT) * size, marginBottom: -DESCENT * size };
  return <BoardText isUppercase size={size} style={margins} {...textProps} />;
}
