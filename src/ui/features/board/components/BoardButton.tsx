import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable, type TouchableProps } from '@ui/shared/components/Touchable';
import { MIN_TARGET_SIZE } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { BoardText } from './BoardText';

interface BoardButtonProps extends Omit<TouchableProps, 'role'> {
  isPrimary?: boolean;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BOARD_COLOURS.control,
  },
  primary: { backgroundColor: BOARD_COLOURS.connected },
});

/** Shows its `children`, or its label if it has none. */
export function BoardButton({
  isPrimary = false,
  style,
  children,
  ...touchableProps
}: BoardButtonProps): ReactElement {
  const { scale } = useBoardMetrics();
  const minSize = MIN_TARGET_SIZE * Math.max(1, scale);
  const size = {
    minWidth: minSize,
    minHeight: minSize,
    paddingHorizontal: (children ? 5 : 10) * scale,
    borderRadius: 14 * scale,
  };
  return (
    <Touchable
      role="button"
      style={[styles.button, isPrimary && styles.primary, size, style]}
      {...touchableProps}
    >
      {children ?? (
        <BoardText
          size={Math.max(16, 18 * scale)}
          colour={isPrimary ? BOARD_COLOURS.onHighlight : BOARD_COLOURS.text}
          style={layoutStyles.centredText}
        >
          {touchableProps.label}
        </BoardText>
      )}
    </Touchable>
  );
}
