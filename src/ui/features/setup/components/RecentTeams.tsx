import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Team } from '@domain/match/team';
import { Chip } from '@ui/shared/components/Chip';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { Typography } from '@ui/shared/components/Typography';

import type { TeamFields, TeamSlot } from '../teamSlots';

export function RecentTeams({ slot, teams }: { slot: TeamSlot; teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue, formState } = useFormContext<TeamFields>();

  function selectTeam({ name, colour, photoUri }: Team): void {
    const side = getValues(`teams.${slot}.side`);
    setValue(
      `teams.${slot}`,
      { name, colour, photoUri, side },
      { shouldDirty: true, shouldValidate: formState.isSubmitted },
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.row}
    >
      <Typography variant="overline" tone="muted">
        {t('setup.recentTeams')}
      </Typography>
      {teams.map(team => (
        <Chip
          key={team.id}
          role="button"
          label={team.name}
          leading={<TeamAvatar team={team} size={26} />}
          onPress={() => selectTeam(team)}
        />
      ))}
    </ScrollView>
  );
}
