import { createContext, useContext, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { TeamProfile } from '@domain/match/team';
import { getInitials } from '@domain/text/names';

import { BOARD_COLOURS } from '../theme/palette';
import { Typography } from './Typography';

/** Maps a team's `photoUri` to a loadable URI. A linked display provides its own mapping. */
export const PhotoResolverContext = createContext<(photoUri: string) => string | null>(() => null);

interface TeamAvatarProps {
  team: TeamProfile;
  size: number;
  /** True if the avatar sits on the team's own colour. */
  isOnTeamColour?: boolean;
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { color: BOARD_COLOURS.text },
});

/** Shows the team's photo, or its initials if it has none or the file cannot be loaded. */
export function TeamAvatar({ team, size, isOnTeamColour = false }: TeamAvatarProps): ReactElement {
  const resolvePhoto = useContext(PhotoResolverContext);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = team.photoUri === null ? null : resolvePhoto(team.photoUri);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const backgroundColor = isOnTeamColour ? BOARD_COLOURS.tint : team.colour;
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor }]}>
      {uri !== null && uri !== failedUri ? (
        <Image source={{ uri }} style={shape} onError={() => setFailedUri(uri)} />
      ) : (
        <Typography
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.initials, { fontSize: size * 0.38 }]}
        >
          {getInitials(team.name)}
        </Typography>
      )}
    </View>
  );
}
