import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDisplayMatch } from '@state/link/display/displayBoardSlice';
import {
  localScoringRequested,
  newCodeRequested,
  selectDisplayStatus,
} from '@state/link/display/displaySlice';
import { Button } from '@ui/shared/components/Button';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useIsWindowShort } from '@ui/shared/hooks/windowSpace';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

interface DisplayOptionsSheetProps {
  controllerName: string | null;
  onLeave(): void;
  onClose(): void;
}

export function DisplayOptionsSheet({
  controllerName,
  onLeave,
  onClose,
}: DisplayOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const isCompact = useIsWindowShort();
  const hasMatch = useAppSelector(state => selectDisplayMatch(state) !== null);
  const isConnected = useAppSelector(selectDisplayStatus) === 'connected';
  const sentences = [
    controllerName !== null && t('display.endsPairing', { name: controllerName }),
    hasMatch && t('display.keepsMatch'),
  ];

  function issueNewCode(): void {
    dispatch(newCodeRequested());
    onClose();
  }

  function startLocalScoring(): void {
    dispatch(localScoringRequested());
    enterRole('singleDevice');
  }

  return (
    <Sheet title={t('display.optionsTitle')} onClose={onClose}>
      <SheetBody>
        <Typography tone="muted">{sentences.filter(Boolean).join(' ')}</Typography>
        {/* First, so that the other two stay in place when the link comes or goes. */}
        {hasMatch && !isConnected && (
          <Button
            isCompact={isCompact}
            icon="gesture-tap"
            label={t('handover.scoreHere')}
            onPress={startLocalScoring}
          />
        )}
        <Button
          isCompact={isCompact}
          testID="confirm"
          variant="primary"
          icon="refresh"
          label={t('display.newCode')}
          onPress={issueNewCode}
        />
        <Button isCompact={isCompact} icon="logout" label={t('display.leave')} onPress={onLeave} />
      </SheetBody>
    </Sheet>
  );
}
