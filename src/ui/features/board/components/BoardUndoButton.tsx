import type { ReactElement } from 'react';

import { UndoCaption, useUndo } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { BoardButton } from './BoardButton';

export function BoardUndoButton(): ReactElement {
  const { scale } = useBoardMetrics();
  const { buttonProps, target } = useUndo();
  const captionStyle = { color: BOARD_COLOURS.text, fontSize: 11 * Math.max(1, scale) };
  return (
    <BoardButton isRepeatable {...buttonProps} style={{ width: Math.max(64, 78 * scale) }}>
      <Icon name="undo" size={22 * Math.max(1, scale)} colour={BOARD_COLOURS.text} />
      {target && <UndoCaption target={target} textStyle={captionStyle} />}
    </BoardButton>
  );
}
