import type { ReactElement } from 'react';

import type { TeamProfile } from '@domain/match/team';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { useIsFormNarrow } from '../hooks/useIsFormNarrow';

interface RecentTeamButtonProps {
  team: TeamProfile;
  /** Another listed name with the same initials. */
  similarName?: string;
  isInForm: boolean;
  onPress(): void;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 6,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderWidth: 2,
    borderColor: palette.raised,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  // A long name wraps instead of being cut, since two names can differ in their last letter alone.
  halfWidth: { maxWidth: '49%' },
  inForm: { borderColor: palette.accent },
}));

export function RecentTeamButton({
  team,
  similarName,
  isInForm,
  onPress,
}: RecentTeamButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsFormNarrow();
  return (
    <Touchable
      role="button"
      label={null}
      style={[
        layoutStyles.row,
        styles.button,
        !isNarrow && styles.halfWidth,
        isInForm && styles.inForm,
      ]}
      onPress={onPress}
    >
      <TeamAvatar team={team} opponentName={similarName} size={26} />
      <Typography variant="control" style={layoutStyles.shrink}>
        {team.name}
      </Typography>
    </Touchable>
  );
}
