import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  controllerUnpairRequested,
  selectController,
} from '@state/link/controller/controllerSlice';
import { Button } from '@ui/shared/components/Button';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Notice } from '@ui/shared/components/Notice';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';

/** Explains the state of the existing pairing, or why it ended, and offers to unpair. */
export function CurrentPairing(): ReactElement | null {
  const { t } = useTranslation();
  const { status, pairing, rejection } = useAppSelector(selectController);
  const unpairButton = pairing && <UnpairButton displayName={pairing.peerName} />;

  if (rejection !== null) {
    const isOtherVersion = rejection === 'version';
    return (
      <Notice
        isError
        icon="link-variant-off"
        title={t(isOtherVersion ? 'pair.failures.version.title' : 'linkStatus.pairAgain')}
        message={t(isOtherVersion ? 'pair.failures.version.message' : 'pair.rejectedMessage')}
      >
        {unpairButton}
      </Notice>
    );
  }
  return (
    pairing && (
      <Notice
        icon="link-variant"
        title={`${t(`linkStatus.${status}`)} · ${pairing.peerName}`}
        message={t(status === 'connected' ? 'pair.pairedMessage' : 'pair.redialMessage')}
      >
        {unpairButton}
      </Notice>
    )
  );
}

function UnpairButton({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = (): void => setIsPromptOpen(false);
  return (
    <>
      <Button isCompact label={t('pair.unpair')} onPress={() => setIsPromptOpen(true)} />
      {isPromptOpen && (
        <Sheet title={t('pair.unpairTitle', { name: displayName })} onClose={closePrompt}>
          <Confirmation
            isDestructive
            message={t('pair.unpairMessage')}
            confirmLabel={t('pair.unpair')}
            onConfirm={() => dispatch(controllerUnpairRequested())}
            onCancel={closePrompt}
          />
        </Sheet>
      )}
    </>
  );
}
