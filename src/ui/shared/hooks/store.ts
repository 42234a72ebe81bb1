import { createContext, useContext, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { MatchRepository } from '@data/storage/matchRepository';
import type { AppContext } from '@state/context';
import { selectRecordsVersion } from '@state/records/recordsSlice';
import type { RootState } from '@state/rootReducer';
import type { AppDispatch } from '@state/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppContextProvider);
  if (!context) {
    throw new Error('useAppContext requires an AppContextProvider ancestor');
  }
  return context;
}

/** Runs a memoised `query` on the stored matches, and runs it again whenever one changes. */
export function useMatchQuery<Result>(query: (matches: MatchRepository) => Result): Result {
  const { storage } = useAppContext();
  const version = useAppSelector(selectRecordsVersion);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` invalidates the result.
  return useMemo(() => storage.queryMatches(query), [query, storage, version]);
}
