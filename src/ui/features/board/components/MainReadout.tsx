import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { LINE_HEIGHT } from '../fontMetrics';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { BoardText } from './BoardText';
import { Capitals } from './Capitals';
import { ScaleToFit } from './ScaleToFit';

interface MainReadoutProps {
  testID: string;
  text: string;
  colour?: string;
  isCaptionAbove?: boolean;
  /** The caption. Its line is reserved, so the digits never move. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  readout: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end' },
  reversedReadout: { flexDirection: 'column-reverse' },
  caption: { flexDirection: 'row', alignItems: 'flex-end' },
});

/** The panel's large number and its caption. It fills its parent. */
export function MainReadout({
  testID,
  text,
  colour,
  isCaptionAbove = false,
  children,
}: MainReadoutProps): ReactElement {
  const { unit, mainDigitHeight, captionSize } = useBoardLayout().panel;
  const captionStyle = { height: Math.ceil(captionSize * LINE_HEIGHT), margin: 0.005 * unit };
  return (
    <View
      style={[
        styles.readout,
        isCaptionAbove && styles.reversedReadout,
        { paddingHorizontal: 0.015 * unit },
      ]}
    >
      <ScaleToFit style={{ minHeight: mainDigitHeight }}>
        <Capitals testID={testID} height={mainDigitHeight} colour={colour}>
          {text}
        </Capitals>
      </ScaleToFit>
      <ScaleToFit gap={captionSize * 0.4} style={captionStyle}>
        {children}
      </ScaleToFit>
    </View>
  );
}

interface CaptionProps {
  text: string;
  icon?: IconName;
  colour?: string;
}

export function Caption({ text, icon, colour = BOARD_COLOURS.muted }: CaptionProps): ReactElement {
  const { captionSize } = useBoardLayout().panel;
  return (
    <View style={styles.caption}>
      {icon && <Icon name={icon} size={captionSize} colour={colour} />}
      <BoardText isUppercase size={captionSize} colour={colour}>
        {text}
      </BoardText>
    </View>
  );
}
