import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Typography } from '@ui/shared/components/Typography';

import type { UndoTarget } from '../hooks/useUndo';

interface UndoCaptionProps {
  target: UndoTarget;
  textStyle?: TextStyle;
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  teamName: { flexShrink: 1 },
  action: { flexShrink: 0, maxWidth: '100%' },
  // Leaves enough of the name to tell the teams apart.
  actionAfterName: { maxWidth: '60%' },
});

export function UndoCaption({ target, textStyle }: UndoCaptionProps): ReactElement {
  const textProps = { variant: 'caption', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <View style={styles.caption}>
      {target.teamName !== null && (
        <Typography {...textProps} style={[styles.teamName, textStyle]}>
          {target.teamName}
        </Typography>
      )}
      <Typography
        {...textProps}
        style={[styles.action, target.teamName !== null && styles.actionAfterName, textStyle]}
      >
        {target.teamName === null ? target.actionText : `\u00A0${target.actionText}`}
      </Typography>
    </View>
  );
}
