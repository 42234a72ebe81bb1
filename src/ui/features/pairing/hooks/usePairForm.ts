import { useEffect, useState } from 'react';

import { formatAddress, parseAddress } from '@domain/link/address';
import { normalizePasscode, PASSCODE_LENGTH } from '@domain/link/passcode';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import type { SocketAddress } from '@domain/ports/sockets';
import {
  addressTyped,
  pairingRequested,
  selectController,
  type PairingFailure,
} from '@state/link/controller/controllerSlice';
import { selectDiscoveredDisplays } from '@state/link/network/networkSlice';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';

interface PairTarget {
  key: string;
  name: string;
  addresses: SocketAddress[];
}

export interface PairForm {
  displays: DiscoveredDisplay[];
  target: PairTarget | null;
  /** Null unless the user chose to type an address. */
  addressText: string | null;
  /** The digits being typed. */
  digits: string;
  /** The last complete passcode. It stays visible until typing starts again. */
  completedPasscode: string | null;
  /** The last failure, if it concerns the current target. */
  failure: PairingFailure | null;
  isPairing: boolean;
  selectDisplay(display: DiscoveredDisplay): void;
  setAddressText(text: string): void;
  /** Lets an existing pairing resume at the typed address. */
  commitAddress(): void;
  setPasscodeText(text: string): void;
  submitAgain(): void;
}

function createDisplayTarget({ id, name, addresses }: DiscoveredDisplay): PairTarget {
  return { key: id, name, addresses };
}

function createAddressTarget(text: string): PairTarget | null {
  const address = parseAddress(text);
  return address && { key: formatAddress(address), name: address.host, addresses: [address] };
}

export function usePairForm(): PairForm {
  const dispatch = useAppDispatch();
  const displays = useAppSelector(selectDiscoveredDisplays);
  const { isPairing, pairingFailure } = useAppSelector(selectController);
  const [chosenDisplay, setChosenDisplay] = useState<DiscoveredDisplay | null>(null);
  const [addressText, setAddressText] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [completedPasscode, setCompletedPasscode] = useState<string | null>(null);

  // Stored rather than derived, so that a second display appearing does not change the target.
  useEffect(() => {
    if (displays.length === 1) {
      setChosenDisplay(current => current ?? displays[0] ?? null);
    }
  }, [displays]);

  const display = displays.find(({ id }) => id === chosenDisplay?.id) ?? chosenDisplay;
  const target =
    addressText === null
      ? display && createDisplayTarget(display)
      : createAddressTarget(addressText);

  function submitPasscode(passcode: string | null): void {
    if (target && passcode !== null) {
      dispatch(pairingRequested({ targetKey: target.key, addresses: target.addresses, passcode }));
    }
  }

  return {
    displays,
    target,
    addressText,
    digits,
    completedPasscode,
    failure: pairingFailure?.targetKey === target?.key ? pairingFailure : null,
    isPairing,
    selectDisplay(nextDisplay) {
      setChosenDisplay(nextDisplay);
      setAddressText(null);
    },
    setAddressText,
    commitAddress: () => dispatch(addressTyped(parseAddress(addressText ?? ''))),
    setPasscodeText(text) {
      const passcode = normalizePasscode(text);
      const completed = passcode.length === PASSCODE_LENGTH ? passcode : null;
      setDigits(completed === null ? passcode : '');
      setCompletedPasscode(completed);
      submitPasscode(completed);
    },
    submitAgain: () => submitPasscode(completedPasscode),
  };
}
