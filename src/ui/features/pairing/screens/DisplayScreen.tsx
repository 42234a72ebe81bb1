import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { displayUnpairRequested, selectDisplay } from '@state/link/display/displaySlice';
import { Button } from '@ui/shared/components/Button';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useBackButton } from '@ui/shared/hooks/useBackButton';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { LinkedDisplay } from '../components/LinkedDisplay';
import { PasscodeView } from '../components/PasscodeView';

/** Shows the passcode until a controller pairs, and the board after that. */
export function DisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const controllerName = useAppSelector(state => selectDisplay(state).pairing?.peerName ?? null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const openPrompt = useCallback(() => setIsPromptOpen(true), []);
  const closePrompt = (): void => setIsPromptOpen(false);

  const leaveDisplay = useCallback(() => {
    dispatch(displayUnpairRequested());
    enterRole(null);
  }, [dispatch, enterRole]);

  useBackButton(controllerName === null ? leaveDisplay : openPrompt);
  useOnChange(controllerName, closePrompt);

  if (controllerName === null) {
    return <PasscodeView onBack={leaveDisplay} />;
  }
  return (
    <>
      <LinkedDisplay controllerName={controllerName} onOpenOptions={openPrompt} />
      {isPromptOpen && (
        <Sheet title={t('display.unpairTitle')} onClose={closePrompt}>
          <Confirmation
            message={t('display.unpairMessage', { name: controllerName })}
            confirmLabel={t('display.newCode')}
            onConfirm={() => dispatch(displayUnpairRequested())}
            onCancel={closePrompt}
          >
            <Button icon="logout" label={t('display.leave')} onPress={leaveDisplay} />
          </Confirmation>
        </Sheet>
      )}
    </>
  );
}
