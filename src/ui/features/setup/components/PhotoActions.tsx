import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoSource } from '@domain/ports/media';
import { pickTeamPhoto, type TeamPhotoResult } from '@state/records/recordsThunks';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { OpenSettingsButton } from '@ui/shared/components/OpenSettingsButton';
import { useAppContext, useAppDispatch } from '@ui/shared/hooks/store';

const SOURCES = [
  { source: 'library', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

type PhotoProblem = Exclude<TeamPhotoResult['status'], 'imported' | 'cancelled'>;

interface PhotoActionsProps {
  hasPhoto: boolean;
  onChange(photoUri: string | null): void;
}

export function PhotoActions({ hasPhoto, onChange }: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { photos } = useAppContext().storage;
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPendingSource(source);
    setProblem(null);
    const result = await dispatch(pickTeamPhoto(source));
    setPendingSource(null);
    if (result.status === 'imported') {
      onChange(result.photoUri);
    } else if (result.status !== 'cancelled') {
      setProblem(result.status);
    }
  }

  function removePhoto(): void {
    photos.requestCleanup();
    onChange(null);
  }

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            isCompact
            icon={icon}
            label={t(`photo.${source}`)}
            isBusy={pendingSource === source}
            disabled={pendingSource !== null}
            style={layoutStyles.grow}
            onPress={() => pickPhoto(source)}
          />
        ))}
        {hasPhoto && (
          <Button
            isCompact
            icon="trash-can-outline"
            label={t('photo.remove')}
            style={layoutStyles.grow}
            onPress={removePhoto}
          />
        )}
      </View>
      <ErrorText message={problem && t(`photo.errors.${problem}`)} />
      {problem === 'denied' && <OpenSettingsButton />}
    </>
  );
}
