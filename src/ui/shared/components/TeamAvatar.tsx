import { createContext, useContext, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { TeamProfile } from '@domain/match/team';
import { getDistinctInitials } from '@domain/text/distinctNames';

import { BOARD_COLOURS } from '../theme/palette';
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
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { color: BOARD_COLOURS.text },
});

/** Shows the team's photo, or its initials if it has none or the file cannot be loaded. */
export function TeamAvatar({
  team,
  opponentName = '',
  size,
  isOnTeamColour = false,
}: TeamAvatarProps): ReactElement {
  const resolvePhoto = useContext(PhotoResolverContext);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = team.photoUri === null ? null : resolvePhoto(team.photoUri);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const backgroundColor = isOnTeamColour ? BOARD_COLOURS.tint : team.colour;
  const initials = getDistinctInitials(team.name, opponentName);
  const fontSize = size * Math.min(0.38, 1.1 / countGraphemes(initials));
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor }]}>
      {uri !== null && uri !== failedUri ? (
        <Image source={{ uri }} style={shape} onError={() => setFailedUri(uri)} />
      ) : (
        <Typography
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.initials, { fontSize }]}
        >
          {initials}
        </Typography>
      )}
    </View>
  );
}
