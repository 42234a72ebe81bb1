import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable, type TouchableProps } from '@ui/shared/components/Touchable';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { BoardText } from './BoardText';

interface BoardButtonProps extends Omit<TouchableProps, 'role'> {
  /** Shown in place of the label. */
  icon?: IconName;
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

export function BoardButton({
  icon,
  isPrimary = false,
  style,
  children,
  ...touchableProps
}: BoardButtonProps): ReactElement {
  const { controlSize } = useBoardLayout();
  const colour = isPrimary ? BOARD_COLOURS.onHighlight : BOARD_COLOURS.text;
  const shape = {
    minWidth: controlSize,
    height: controlSize,
    paddingHorizontal: 0.1 * controlSize,
    borderRadius: 0.28 * controlSize,
  };
  return (
    <Touchable
      role="button"
      style={[styles.button, isPrimary && styles.primary, shape, style]}
      {...touchableProps}
    >
      {icon ? (
        <Icon name={icon} size={0.52 * controlSize} colour={colour} />
      ) : (
        <BoardText size={0.39 * controlSize} colour={colour} style={layoutStyles.centredText}>
          {touchableProps.label}
        </BoardText>
      )}
      {children}
    </Touchable>
  );
}
