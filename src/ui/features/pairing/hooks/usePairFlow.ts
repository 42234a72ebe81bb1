import { useEffect } from 'react';

import {
  pairIntentChanged,
  selectComparison,
  type ComparisonOutcome,
} from '@state/link/controller/comparisonSlice';
import { matchStartRequested } from '@state/scoring/scoringSlice';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { useAppNavigation, type PairParams } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

/** Leaves Pair once a new connection is settled. Returns a function that leaves without one. */
export function usePairFlow(params: PairParams): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const comparison = useAppSelector(selectComparison);
  const { purpose } = params;

  useEffect(() => {
    dispatch(pairIntentChanged(purpose === 'managePairing' ? null : purpose));
    return () => {
      dispatch(pairIntentChanged(null));
    };
  }, [dispatch, purpose]);

  function leavePair(): void {
    if (params.purpose === 'startMatch') {
      dispatch(matchStartRequested(params.setup));
      enterRole('controller');
    } else {
      navigation.goBack();
    }
  }

  function handleOutcome(outcome: ComparisonOutcome): void {
    const wantsToContinue = purpose === 'continueMatch';
    if (outcome === 'continued' || (outcome === 'restored' && wantsToContinue)) {
      enterRole('controller');
    } else if (outcome === 'declined' || !wantsToContinue) {
      leavePair();
    }
  }

  useOnChange(
    comparison,
    () => comparison.status === 'settled' && handleOutcome(comparison.outcome),
  );
  return leavePair;
}
