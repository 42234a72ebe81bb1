import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsAccessDenied } from '@state/link/network/networkSlice';
import { selectHasNoNetwork } from '@state/link/network/wifiNotice';
import { Notice } from '@ui/shared/components/Notice';
import { OpenSettingsButton } from '@ui/shared/components/OpenSettingsButton';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useSecondsUntil } from '@ui/shared/hooks/timing';

export function NetworkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isAccessDenied = useAppSelector(selectIsAccessDenied);
  const hasNoNetwork = useAppSelector(selectHasNoNetwork);
  if (isAccessDenied) {
    return (
      <Notice
        isError
        icon="shield-lock-outline"
        title={t('network.deniedTitle')}
        message={t('network.deniedMessage')}
      >
        <OpenSettingsButton />
      </Notice>
    );
  }
  return hasNoNetwork ? (
    <Notice icon="wifi-off" title={t('network.noWifiTitle')} message={t('network.noWifiMessage')} />
  ) : null;
}

export function LockNotice({ lockedUntil }: { lockedUntil: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(lockedUntil);
  return seconds > 0 ? (
    <Notice
      isError
      icon="lock-clock"
      title={t('network.lockedTitle')}
      message={t('network.lockedMessage', { seconds })}
    />
  ) : null;
}
