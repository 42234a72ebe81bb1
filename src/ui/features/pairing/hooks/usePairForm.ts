import { useEffect, useState } from 'react';

import { parseAddress } from '@domain/link/address';
import { editPasscode, PASSCODE_LENGTH } from '@domain/link/passcode';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import type { SocketAddress } from '@domain/ports/sockets';
import {
  addressTyped,
  attemptDiscarded,
  pairingRequested,
  selectPairingAttempt,
  type PairingAttempt,
} from '@state/link/controller/controllerSlice';
import { useAppContext, useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';

import { useDisplayChoice } from './useDisplayChoice';

/** "192.168.1.2" is an address too, on the way to "192.168.1.24". */
const TYPING_PAUSE_MS = 400;

interface PairTarget {
  name: string;
  addresses: SocketAddress[];
}

export interface PairForm {
  displays: DiscoveredDisplay[];
  /** Null while an address is being typed instead. */
  chosenDisplay: DiscoveredDisplay | null;
  /** Null unless the user chose to type an address. */
  addressText: string | null;
  target: PairTarget | null;
  digits: string;
  /** Null until these digits have been sent to this target. */
  attempt: PairingAttempt | null;
  chooseDisplay(display: DiscoveredDisplay): void;
  setAddressText(text: string): void;
  setPasscodeText(text: string): void;
  submitAgain(): void;
}

function createAddressTarget(text: string): PairTarget | null {
  const address = parseAddress(text);
  return address && { name: address.host, addresses: [address] };
}

export function usePairForm(): PairForm {
  const dispatch = useAppDispatch();
  const lastAttempt = useAppSelector(selectPairingAttempt);
  const [attemptedName, setAttemptedName] = useState<string | null>(null);
  const choice = useDisplayChoice();
  const [addressText, setAddressText] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const chosenDisplay = addressText === null ? choice.display : null;
  const target = addressText === null ? chosenDisplay : createAddressTarget(addressText);
  // A display leaves the list for a moment whenever it is advertised afresh.
  const attempt = target === null || target.name === attemptedName ? lastAttempt : null;

  useResumeAtAddress(addressText);
  useEffect(
    () => () => {
      dispatch(attemptDiscarded());
    },
    [dispatch],
  );

  function submitPasscode(passcode: string, to: PairTarget | null): void {
    const isComplete = to !== null && passcode.length === PASSCODE_LENGTH;
    setAttemptedName(to?.name ?? null);
    dispatch(
      isComplete ? pairingRequested({ addresses: to.addresses, passcode }) : attemptDiscarded(),
    );
  }

  return {
    displays: choice.displays,
    chosenDisplay,
    addressText,
    target,
    digits,
    attempt,
    chooseDisplay(display) {
      choice.chooseDisplay(display);
      setAddressText(null);
      // Digits that one display has seen go to another only on request, since each counts tries.
      if (display !== chosenDisplay) {
        submitPasscode(digits, attempt === null && !display.isInUse ? display : null);
      }
    },
    setAddressText(text) {
      setAddressText(text);
      dispatch(attemptDiscarded());
    },
    setPasscodeText(text) {
      const nextDigits = editPasscode(digits, text);
      setDigits(nextDigits);
      submitPasscode(nextDigits, target);
    },
    submitAgain: () => submitPasscode(digits, target),
  };
}

/** Lets an existing pairing resume at the typed address. */
function useResumeAtAddress(addressText: string | null): void {
  const dispatch = useAppDispatch();
  const { time } = useAppContext().services;
  useEffect(() => {
    const address = parseAddress(addressText ?? '');
    return address
      ? time.startTimer(() => dispatch(addressTyped(address)), TYPING_PAUSE_MS)
      : undefined;
  }, [addressText, dispatch, time]);
}
