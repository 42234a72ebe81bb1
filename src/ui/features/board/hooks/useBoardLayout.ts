import { createContext, useContext } from 'react';

import type { BoardLayout } from '../boardLayout';

export const BoardLayoutContext = createContext<BoardLayout | null>(null);

export function useBoardLayout(): BoardLayout {
  const layout = useContext(BoardLayoutContext);
  if (!layout) {
    throw new Error('useBoardLayout requires a Board ancestor');
  }
  return layout;
}
