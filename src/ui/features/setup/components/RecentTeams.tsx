import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamsFormValues } from '@domain/match/setup/setupForm';
import type { Team } from '@domain/match/team';
import { getInitials } from '@domain/text/names';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';

import { useFillSlot } from '../hooks/useFillSlot';
import { useRecentTeams } from '../hooks/useRecentTeams';
import type { TeamSlot } from '../teamSlots';
import { FORM_GAP } from './formStyles';
import { RecentTeamButton } from './RecentTeamButton';

interface RecentTeamsProps {
  /** The slot that the next tap fills. */
  slot: TeamSlot;
  onSlotFilled(slot: TeamSlot): void;
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  list: { gap: FORM_GAP },
});

function findSimilarName(team: Team, teams: Team[]): string | undefined {
  return teams.find(other => other !== team && getInitials(other.name) === getInitials(team.name))
    ?.name;
}

export function RecentTeams({ slot, onSlotFilled }: RecentTeamsProps): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<TeamsFormValues>();
  const side = useWatch({ control, name: `${slot}.side` });
  const namesInForm = useWatch({ control, name: ['first.name', 'second.name'] });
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
          <RecentTeamButton
            key={team.id}
            team={team}
            similarName={findSimilarName(team, teams)}
            isInForm={namesInForm.includes(team.name)}
            onPress={() => onSlotFilled(fillSlot(slot, team))}
          />
        ))}
      </View>
    </>
  );
}
