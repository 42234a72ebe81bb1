import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPhotoUris } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { shortenName } from '@domain/text/distinctNames';
import { useTextWidths } from '@ui/features/board';
import { useMatchSelector, useTeam } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';

import { FixedText } from './FixedText';

const MIN_NAME_SIZE = 13;
/** The shortest `maxLength` that `shortenName` accepts. */
const MIN_NAME_LENGTH = 8;
const GAP = 4;

interface TileHeaderProps {
  side: Side;
  scale: number;
  width: number;
  showsPhoto: boolean;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
});

/** The photo and the name. Both teams' names have one size, and are shortened below the least. */
export function TileHeader({ side, scale, width, showsPhoto }: TileHeaderProps): ReactElement {
  const { name, opponentName, textColour } = useTeam(side);
  const team = useMatchSelector(match => match[side]);
  // Both tiles leave room for either team's photo, so that their names and scores match in size.
  const hasPhotos = useMatchSelector(match => listPhotoUris(match).length > 0);
  const photoSize = showsPhoto && hasPhotos ? 22 * scale : 0;

  const names = [name, opponentName];
  const { getWidthEm, probe } = useTextWidths(names);
  const getFittedSize = (text: string): number => (width - photoSize - 2 * GAP) / getWidthEm(text);
  const nameSize = Math.max(MIN_NAME_SIZE, Math.min(17 * scale, ...names.map(getFittedSize)));
  const fittedLengths = names
    .filter(text => getFittedSize(text) < MIN_NAME_SIZE)
    .map(text => Math.floor((text.length * getFittedSize(text)) / MIN_NAME_SIZE) - 1);
  const maxLength = Math.max(MIN_NAME_LENGTH, Math.min(...fittedLengths));
  return (
    <View style={[styles.header, { minHeight: photoSize }]}>
      {photoSize > 0 && team.photoUri !== null && (
        <TeamAvatar team={team} opponentName={opponentName} size={photoSize} isOnTeamColour />
      )}
      <FixedText
        size={nameSize}
        colour={textColour}
        ellipsizeMode="middle"
        style={layoutStyles.shrink}
      >
        {shortenName(name, opponentName, maxLength)}
      </FixedText>
      {probe}
    </View>
  );
}
