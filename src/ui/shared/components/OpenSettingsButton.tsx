import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../hooks/store';
import { Button } from './Button';
import { Typography } from './Typography';

export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppContext().services;
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <Typography variant="control">{t('common.openSettingsFailed')}</Typography>
  ) : (
    <Button
      isCompact
      icon="open-in-new"
      label={t('common.openSettings')}
      onPress={() => system.openSettings().catch(() => setHasFailed(true))}
    />
  );
}
