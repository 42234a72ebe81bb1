import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@data/logError';

import { useAppContext } from '../hooks/store';
import { Button } from './Button';
import { Typography } from './Typography';

export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { system, logger } = useAppContext().services;
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(error: unknown): void {
    logError(logger, 'openSettings', error);
    setHasFailed(true);
  }

  return hasFailed ? (
    <Typography variant="control">{t('common.openSettingsFailed')}</Typography>
  ) : (
    <Button
      isCompact
      icon="open-in-new"
      label={t('common.openSettings')}
      onPress={() => system.openSettings().catch(reportFailure)}
    />
  );
}
