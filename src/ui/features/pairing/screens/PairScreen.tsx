import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRole } from '@state/app/appSlice';
import { selectComparison } from '@state/link/controller/comparisonSlice';
import {
  selectControllerStatus,
  selectIsControllerPaired,
} from '@state/link/controller/controllerSlice';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppSelector } from '@ui/shared/hooks/store';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { ComparisonSheet } from '../components/ComparisonSheet';
import { CurrentPairing } from '../components/CurrentPairing';
import { DisplayList } from '../components/DisplayList';
import { NetworkNotice } from '../components/NetworkNotices';
import { PasscodeStep } from '../components/PasscodeStep';
import { usePairFlow } from '../hooks/usePairFlow';
import { usePairForm } from '../hooks/usePairForm';

export function PairScreen({ route: { params }, navigation }: ScreenProps<'Pair'>): ReactElement {
  const { t } = useTranslation();
  const form = usePairForm();
  const leavePair = usePairFlow(params);
  const isPaired = useAppSelector(selectIsControllerPaired);
  const isConnected = useAppSelector(selectControllerStatus) === 'connected';
  const isSettled = useAppSelector(selectComparison).status === 'settled';
  const isMatchOpen = useAppSelector(selectRole) === 'controller';
  const isManaging = params.purpose === 'managePairing';
  const hasFooter = isMatchOpen || params.purpose === 'startMatch';

  return (
    <>
      <Screen
        title={t('pair.title')}
        footer={
          hasFooter && (
            <Button
              label={t(isMatchOpen ? 'common.backToMatch' : 'pair.pairLater')}
              onPress={leavePair}
            />
          )
        }
        onBack={navigation.goBack}
      >
        <NetworkNotice />
        {params.purpose === 'continueMatch' && isSettled && (
          <Notice
            icon="scoreboard-outline"
            title={t('handover.noMatchTitle')}
            message={t('handover.noMatchMessage')}
          >
            <Button
              isCompact
              variant="primary"
              label={t('handover.startNew')}
              onPress={leavePair}
            />
          </Notice>
        )}
        <CurrentPairing />
        {!(isManaging && isConnected) && (
          <>
            <DisplayList form={form} />
            <PasscodeStep form={form} isResuming={isManaging && isPaired} />
          </>
        )}
      </Screen>
      <ComparisonSheet />
    </>
  );
}
