import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { setupFormSchema, type SetupFormResult } from '@domain/match/setup/setupForm';
import { Button } from '@ui/shared/components/Button';
import { SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';

import { createResolver } from '../createResolver';
import { usePhotoCleanup } from '../hooks/usePhotoCleanup';
import { TEAM_SLOTS } from '../teamSlots';
import { TeamEditor } from './TeamEditor';

const editTeamsSchema = setupFormSchema.pick({ teams: true });

interface EditTeamsFormProps {
  match: Match;
  onSave(teams: SetupFormResult['teams']): void;
}

export function EditTeamsForm({ match, onSave }: EditTeamsFormProps): ReactElement {
  const { t } = useTranslation();
  const teams = { first: match.home, second: match.away };
  const form = useForm({
    resolver: createResolver(editTeamsSchema),
    defaultValues: { teams },
  });
  const submit = form.handleSubmit(result => onSave(result.teams));
  usePhotoCleanup();
  return (
    <FormProvider {...form}>
      <SheetBody
        footer={
          <Button
            testID="confirm"
            variant="primary"
            label={t('common.save')}
            onPress={() => submit()}
          />
        }
      >
        {TEAM_SLOTS.map(slot => (
          <TeamEditor
            key={slot}
            slot={slot}
            sideControl={
              <Typography variant="overline" tone="muted">
                {t(`sides.${teams[slot].side}`)}
              </Typography>
            }
          />
        ))}
      </SheetBody>
    </FormProvider>
  );
}
