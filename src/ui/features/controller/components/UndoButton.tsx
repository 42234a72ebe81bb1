import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useUndo, type UndoTarget } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { FixedText } from './FixedText';

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  // Leaves enough of the name to tell the teams apart.
  actionAfterName: { maxWidth: '60%' },
});

function UndoTitleView(): ReactElement {
  const { t } = useTranslation();
  const { labelSize } = useControllerMetrics();
  return (
    <View style={styles.title}>
      <Icon name="undo" size={labelSize + 4} />
      <FixedText variant="label" size={labelSize - 1}>
        {t('actions.undoLast')}
      </FixedText>
    </View>
  );
}

const UndoTitle = memo(UndoTitleView);

function UndoCaption({ teamName, actionText }: UndoTarget): ReactElement {
  const fontSize = 0.85 * useControllerMetrics().labelSize;
  const textProps = { variant: 'caption', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <View style={styles.caption}>
      {teamName !== null && (
        <Typography {...textProps} style={[layoutStyles.shrink, { fontSize }]}>
          {teamName}
        </Typography>
      )}
      <Typography
        {...textProps}
        style={[teamName !== null && styles.actionAfterName, { fontSize }]}
      >
        {teamName === null ? actionText : `\u00A0${actionText}`}
      </Typography>
    </View>
  );
}

export function UndoButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { buttonProps, target } = useUndo();
  return (
    <ControlButton {...buttonProps} style={style}>
      <UndoTitle />
      {target && <UndoCaption {...target} />}
    </ControlButton>
  );
}
