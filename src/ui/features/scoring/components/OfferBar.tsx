import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { getSideOrder } from '@domain/match/match';
import { listOffers } from '@domain/match/offers';
import type { Side } from '@domain/match/team';
import { MIN_TARGET_SIZE } from '@ui/shared/theme/metrics';

import { useActiveMatch, useMatchSelector } from '../hooks/useMatchSelector';
import { OfferButton, ServerChoice } from './OfferButtons';

/** The narrowest bar that holds every combination of offers at a scale of 1. */
const REFERENCE_WIDTH = 300;

interface OfferBarProps {
  /** Fills its parent, in the board's colours. */
  isOnBoard?: boolean;
  /** The teams in this screen's order. Defaults to the board's. */
  sides?: Side[];
  /** Shown while nothing is due. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', justifyContent: 'center', gap: 6 },
  onBoard: { flex: 1, alignSelf: 'stretch' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});

/** The offers that are due: a break, swapping sides, who serves, and ending a timed game. */
export function OfferBar({ children, ...props }: OfferBarProps): ReactElement | null {
  if (useMatchSelector(match => listOffers(match).length > 0)) {
    return <DueOffers {...props} />;
  }
  return props.isOnBoard ? (
    <View style={[styles.onBoard, styles.placeholder]}>{children}</View>
  ) : null;
}

function DueOffers({ isOnBoard = false, sides }: OfferBarProps): ReactElement {
  const match = useActiveMatch();
  const [scale, setScale] = useState(1);
  const offers = listOffers(match);
  const maxRoomyCount = offers.some(({ kind }) => kind === 'chooseServer') ? 1 : 2;
  const appearance = { isOnBoard, scale, isCompact: offers.length > maxRoomyCount };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.max(1, Math.min(layout.width / REFERENCE_WIDTH, layout.height / MIN_TARGET_SIZE)),
    );
  }

  return (
    <View testID="offers" style={[styles.bar, isOnBoard && styles.onBoard]} onLayout={handleLayout}>
      {offers.map(offer =>
        offer.kind === 'chooseServer' ? (
          <ServerChoice key={offer.kind} sides={sides ?? getSideOrder(match)} {...appearance} />
        ) : (
          <OfferButton key={offer.kind} offer={offer} {...appearance} />
        ),
      )}
    </View>
  );
}
