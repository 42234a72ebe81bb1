import { useEffect, useState } from 'react';

import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import { selectDiscoveredDisplays } from '@state/link/network/networkSlice';
import { useAppSelector } from '@ui/shared/hooks/store';

interface DisplayChoice {
  displays: DiscoveredDisplay[];
  /** Always one of `displays`. */
  display: DiscoveredDisplay | null;
  chooseDisplay(display: DiscoveredDisplay): void;
}

/** Tracks the user's choice, and without one chooses the only free display. */
export function useDisplayChoice(): DisplayChoice {
  const displays = useAppSelector(selectDiscoveredDisplays);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const [defaultName, setDefaultName] = useState<string | null>(null);
  const freeDisplays = displays.filter(display => !display.isInUse);
  const onlyFreeDisplay = freeDisplays.length === 1 ? freeDisplays[0] : undefined;

  // Remembered, so that a second display appearing does not undo the choice mid-passcode.
  useEffect(() => {
    if (onlyFreeDisplay) {
      setDefaultName(onlyFreeDisplay.name);
    }
  }, [onlyFreeDisplay]);

  const defaultDisplay = onlyFreeDisplay ?? freeDisplays.find(({ name }) => name === defaultName);
  return {
    displays,
    display: displays.find(({ name }) => name === chosenName) ?? defaultDisplay ?? null,
    chooseDisplay: display => setChosenName(display.name),
  };
}
