import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  controllerLinkEventOccurred,
  selectControllerLink,
} from '@state/link/controller/controllerSlice';
import { Button } from '@ui/shared/components/Button';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Notice } from '@ui/shared/components/Notice';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';

/** Explains the state of the existing pairing, or why it ended, and offers to unpair. */
export function CurrentPairing(): ReactElement | null {
  const { t } = useTranslation();
  const link = useAppSelector(selectControllerLink);
  const unpairButton = 'pairing' in link && (
    <UnpairButton displayName={link.pairing.peerName} isConnected={link.status === 'connected'} />
  );

  switch (link.status) {
    case 'unpaired':
      return null;
    case 'revoked':
    case 'refused': {
      const isOtherVersion = link.status === 'refused' && link.refusal.reason === 'version';
      return (
        <Notice
          isError
          icon="link-variant-off"
          title={t(isOtherVersion ? 'pair.failures.version.title' : 'linkStatus.pairAgain')}
          message={t(isOtherVersion ? 'pair.failures.version.message' : 'pair.revokedMessage')}
        >
          {unpairButton}
        </Notice>
      );
    }
    case 'idle':
      return (
        <Notice
          icon="link-variant"
          title={t('pair.pairedWith', { name: link.pairing.peerName })}
          message={t('pair.pairedMessage')}
        >
          {unpairButton}
        </Notice>
      );
    default:
      return (
        <Notice
          icon="link-variant"
          title={`${t(`linkStatus.${link.status}`)} · ${link.pairing.peerName}`}
          message={t(link.status === 'connected' ? 'pair.pairedMessage' : 'pair.redialMessage')}
        >
          {unpairButton}
        </Notice>
      );
  }
}

function UnpairButton({
  displayName,
  isConnected,
}: {
  displayName: string;
  isConnected: boolean;
}): ReactElement {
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
            message={t(isConnected ? 'pair.unpairMessage' : 'pair.unpairOfflineMessage')}
            confirmLabel={t('pair.unpair')}
            onConfirm={() => dispatch(controllerLinkEventOccurred({ type: 'unpaired' }))}
            onCancel={closePrompt}
          />
        </Sheet>
      )}
    </>
  );
}
