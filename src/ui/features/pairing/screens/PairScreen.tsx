import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectController } from '@state/link/controller/controllerSlice';
import { matchStartRequested, selectSnapshot } from '@state/scoring/scoringSlice';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { CurrentPairing } from '../components/CurrentPairing';
import { DisplayList } from '../components/DisplayList';
import { NetworkNotice } from '../components/NetworkNotices';
import { PasscodeEntry } from '../components/PasscodeEntry';
import { usePairForm } from '../hooks/usePairForm';

export function PairScreen({ route: { params }, navigation }: ScreenProps<'Pair'>): ReactElement {
  const { t } = useTranslation();
  const enterRole = useEnterRole();
  const dispatch = useAppDispatch();
  const form = usePairForm();
  const { status, pairing } = useAppSelector(selectController);
  const hasMatchBegun = useAppSelector(state => (selectSnapshot(state)?.eventCount ?? 0) > 0);

  function openController(): void {
    if (params.purpose === 'startMatch') {
      dispatch(matchStartRequested(params.setup));
    }
    enterRole('controller');
  }

  useOnChange(pairing?.sessionId, () => pairing && openController());

  const footerLabel = t(hasMatchBegun || pairing ? 'common.backToMatch' : 'pair.pairLater');
  return (
    <Screen
      title={t('pair.title')}
      footer={<Button label={footerLabel} onPress={openController} />}
      onBack={navigation.goBack}
    >
      <NetworkNotice />
      <CurrentPairing />
      {status !== 'connected' && (
        <>
          <DisplayList form={form} />
          <PasscodeEntry form={form} />
        </>
      )}
    </Screen>
  );
}
