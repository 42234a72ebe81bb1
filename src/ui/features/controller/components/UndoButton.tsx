import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { UndoCaption, useUndo } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { FixedText } from './FixedText';

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'center', gap: 4 } });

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

export function UndoButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { buttonProps, target } = useUndo();
  return (
    <ControlButton {...buttonProps} style={style}>
      <UndoTitle />
      {target && <UndoCaption target={target} />}
    </ControlButton>
  );
}
