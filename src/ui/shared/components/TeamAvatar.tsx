import { createContext, useContext, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Match } from '@domain/match/match';
import { getOpponent, type Side, type TeamProfile } from '@domain/match/team';
import { getTeamColours, getTextColourOn } from '@domain/match/teamColours';
import { getDistinctInitials } from '@domain/text/distinctNames';

import { usePalette } from '../theme/themedStyles';
import { getVisibleColour } from '../theme/visibleColour';
import { Typography } from './Typography';

/** Maps a team's `photoUri` to a loadable URI. A linked display provides its own mapping. */
export const PhotoResolverContext = createContext<(photoUri: string) => string | null>(() => null);

interface TeamAvatarProps {
  team: TeamProfile;
  /** The other team's name, from whose initials this team's must differ. */
  opponentName?: string;
  size: number;
  /** True if the avatar sits on the team's own colour. */
  isOnTeamColour?: boolean;
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1 },
});

/** Shows the team's photo, or its initials if it has none or the file cannot be loaded. */
export function TeamAvatar({
  team,
  opponentName = '',
  size,
  isOnTeamColour = false,
}: TeamAvatarProps): ReactElement {
  const resolvePhoto = useContext(PhotoResolverContext);
  const palette = usePalette();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = team.photoUri === null ? null : resolvePhoto(team.photoUri);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const textColour = getTextColourOn(team.colour);
  const borderColor = isOnTeamColour ? textColour : getVisibleColour(team.colour, palette);
  const initials = getDistinctInitials(team.name, opponentName);
  const fontSize = size * Math.min(0.38, 1.1 / countGraphemes(initials));
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: team.colour, borderColor }]}>
      {uri !== null && uri !== failedUri ? (
        <Image source={{ uri }} style={shape} onError={() => setFailedUri(uri)} />
      ) : (
        <Typography
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color: textColour, fontSize }}
        >
          {initials}
        </Typography>
      )}
    </View>
  );
}

interface MatchAvatarProps {
  match: Match;
  side: Side;
  size: number;
}

/** One side's avatar, with initials and a colour that differ from the other's. */
export function MatchAvatar({ match, side, size }: MatchAvatarProps): ReactElement {
  return (
    <TeamAvatar
      team={{ ...match[side], colour: getTeamColours(match)[side] }}
      opponentName={match[getOpponent(side)].name}
      size={size}
    />
  );
}
