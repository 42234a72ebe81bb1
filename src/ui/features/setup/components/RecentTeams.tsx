import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TeamsFormValues } from '@domain/match/setup/setupForm';
import type { Team } from '@domain/match/team';
import { getInitials } from '@domain/text/names';
import { Chip } from '@ui/shared/components/Chip';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

import { useFillSlot } from '../hooks/useFillSlot';
import { useRecentTeams } from '../hooks/useRecentTeams';
import type { TeamSlot } from '../teamSlots';

/** From this window width, at the default text size, half a row holds a long word unbroken. */
const MIN_TWO_COLUMN_WIDTH = 360;

interface RecentTeamsProps {
  /** The slot that the next tap fills. */
  slot: TeamSlot;
  onSlotFilled(slot: TeamSlot): void;
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0, marginTop: 2 },
  list: { gap: 6 },
  chip: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: SPACING.sm },
  // A long name wraps instead of being cut, since two names can differ in their last letter alone.
  halfWidth: { maxWidth: '49%' },
});

function findSimilarName(team: Team, teams: Team[]): string | undefined {
  return teams.find(other => other !== team && getInitials(other.name) === getInitials(team.name))
    ?.name;
}

export function RecentTeams({ slot, onSlotFilled }: RecentTeamsProps): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { control } = useFormContext<TeamsFormValues>();
  const side = useWatch({ control, name: `${slot}.side` });
  const teams = useRecentTeams();
  const fillSlot = useFillSlot();
  if (teams.length === 0) {
    return null;
  }
  return (
    <>
      <View style={[layoutStyles.wrappingRow, styles.heading]}>
        <Typography role="heading" variant="overline" tone="muted">
          {t('setup.recentTeams')}
        </Typography>
        <Typography variant="caption" tone="accentText" aria-live="polite">
          {t(`setup.pickTeam.${side}`)}
        </Typography>
      </View>
      <View style={[layoutStyles.wrappingRow, styles.list]}>
        {teams.map(team => (
          <Chip
            key={team.id}
            role="button"
            label={team.name}
            leading={
              <TeamAvatar team={team} opponentName={findSimilarName(team, teams)} size={26} />
            }
            style={[styles.chip, width / fontScale >= MIN_TWO_COLUMN_WIDTH && styles.halfWidth]}
            onPress={() => onSlotFilled(fillSlot(slot, team))}
          />
        ))}
      </View>
    </>
  );
}
