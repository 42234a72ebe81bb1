import { useCallback, useState, type ReactElement } from 'react';

import { selectDisplayMatch } from '@state/link/display/displayBoardSlice';
import { displayLeaveRequested, selectDisplayPairing } from '@state/link/display/displaySlice';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useBackButton } from '@ui/shared/hooks/useBackButton';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { DisplayOptionsSheet } from '../components/DisplayOptionsSheet';
import { LinkedBoard } from '../components/LinkedBoard';
import { PasscodeView } from '../components/PasscodeView';
import { WaitingForMatch } from '../components/WaitingForMatch';

/** Shows the board if there is a match, and otherwise what the display is waiting for. */
export function DisplayScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const controllerName = useAppSelector(state => selectDisplayPairing(state)?.peerName ?? null);
  const hasMatch = useAppSelector(state => selectDisplayMatch(state) !== null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openOptions = useCallback(() => setAreOptionsOpen(true), []);
  const closeOptions = (): void => setAreOptionsOpen(false);
  const isUnused = controllerName === null && !hasMatch;

  const leaveDisplay = useCallback(() => {
    dispatch(displayLeaveRequested());
    enterRole(null);
  }, [dispatch, enterRole]);

  useBackButton(isUnused ? leaveDisplay : openOptions);
  useOnChange(controllerName, closeOptions);

  if (isUnused) {
    return <PasscodeView onBack={leaveDisplay} />;
  }
  return (
    <>
      {hasMatch ? (
        <LinkedBoard controllerName={controllerName} onOpenOptions={openOptions} />
      ) : (
        <WaitingForMatch controllerName={controllerName} onOpenOptions={openOptions} />
      )}
      {areOptionsOpen && (
        <DisplayOptionsSheet
          controllerName={controllerName}
          onLeave={leaveDisplay}
          onClose={closeOptions}
        />
      )}
    </>
  );
}
