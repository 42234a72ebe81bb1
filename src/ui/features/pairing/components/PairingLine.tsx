import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectControllerPairing,
  selectIsControllerPaired,
} from '@state/link/controller/controllerSlice';
import { Button } from '@ui/shared/components/Button';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation } from '@ui/shared/navigation/routes';

/** Names the paired display on Home, and leads to Unpair. */
export function PairingLine(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pairing = useAppSelector(selectControllerPairing);
  const isPaired = useAppSelector(selectIsControllerPaired);
  return isPaired && pairing ? (
    <Button
      isCompact
      icon="link-variant"
      label={t('pair.pairedWith', { name: pairing.peerName })}
      onPress={() => navigation.navigate('Pair', { purpose: 'managePairing' })}
    />
  ) : null;
}
