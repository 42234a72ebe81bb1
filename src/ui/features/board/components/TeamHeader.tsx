import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOpponent, type Side } from '@domain/match/team';
import { getTextColourOn } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';

import type { BoardLayout } from '../boardLayout';
import { LINE_HEIGHT } from '../fontMetrics';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import type { Size } from '../hooks/useMeasuredSize';
import { BoardText, MIN_FONT_SIZE } from './BoardText';
import { ScaleToFit } from './ScaleToFit';

interface HeaderLayout {
  /** True beside a notch, where the name needs the whole width and goes below the avatar. */
  isStacked: boolean;
  padding: number;
  avatarSize: number;
  sideLabelSize: number;
  nameArea: Size;
}

export function computeHeaderLayout({ arrangement, half }: BoardLayout): HeaderLayout {
  const isStacked = arrangement === 'notches';
  const padding = 0.02 * half.unit;
  const width = half.header.width - 2 * padding;
  const height = half.header.height - padding;
  const avatarSize = (isStacked ? 0.44 : 0.72) * height;
  const sideLabelSize = Math.max(MIN_FONT_SIZE, 0.034 * half.unit);
  const nameArea = isStacked
    ? { width, height: height - avatarSize }
    : { width: width - avatarSize - padding, height: height - sideLabelSize * LINE_HEIGHT };
  return { isStacked, padding, avatarSize, sideLabelSize, nameArea };
}

interface TeamHeaderProps {
  side: Side;
  colour: string;
  nameSize: number;
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
});

export function TeamHeader({ side, colour, nameSize }: TeamHeaderProps): ReactElement {
  const { t } = useTranslation();
  const layout = useBoardLayout();
  const team = useBoardSelector(match => match[side]);
  const opponentName = useBoardSelector(match => match[getOpponent(side)].name);
  const { isStacked, padding, avatarSize, sideLabelSize, nameArea } = computeHeaderLayout(layout);
  const textColour = getTextColourOn(colour);
  // Explicit, because the fallback fonts of other scripts have taller lines.
  const lineHeight = Math.floor(Math.max(MIN_FONT_SIZE, nameSize) * LINE_HEIGHT);

  const name = (
    <BoardText
      testID={`team-name-${side}`}
      size={nameSize}
      colour={textColour}
      numberOfLines={Math.max(2, Math.floor(nameArea.height / lineHeight))}
      style={[{ lineHeight, maxWidth: nameArea.width }, isStacked && layoutStyles.centredText]}
    >
      {team.name}
    </BoardText>
  );
  const avatar = (
    <TeamAvatar
      isOnTeamColour
      team={{ ...team, colour }}
      opponentName={opponentName}
      size={avatarSize}
    />
  );
  const sideLabel = (
    <BoardText variant="overline" size={sideLabelSize} colour={textColour}>
      {t(`sides.${side}`)}
    </BoardText>
  );
  const headerStyle = [styles.centred, layout.half.header, { paddingTop: padding }];
  return isStacked ? (
    <View style={headerStyle}>
      <ScaleToFit gap={padding} style={{ width: nameArea.width }}>
        {avatar}
        {sideLabel}
      </ScaleToFit>
      <View style={[styles.centred, layoutStyles.fill]}>{name}</View>
    </View>
  ) : (
    <View style={[headerStyle, styles.row, { gap: padding }]}>
      {avatar}
      <View>
        {name}
        {sideLabel}
      </View>
    </View>
  );
}
