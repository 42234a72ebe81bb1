import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { settingsChanged } from '@state/settings/settingsSlice';
import { LinkStatusButton } from '@ui/features/pairing';
import { useScoringActions } from '@ui/features/scoring';
import { useAppDispatch } from '@ui/shared/hooks/store';

import { useIsFlipped } from '../hooks/useControllerSides';
import { ControlButton } from './ControlButton';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  status: { flex: 1, flexDirection: 'row' },
  button: { width: 50 },
});

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFlipped = useIsFlipped();
  const { openMenu, openSheet } = useScoringActions();
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <LinkStatusButton />
      </View>
      <ControlButton
        testID="flip"
        icon="flip-horizontal"
        label={t('actions.flip')}
        accessibilityHint={t('actions.flipHint')}
        accessibilityState={{ selected: isFlipped }}
        tone={isFlipped ? 'accentText' : 'text'}
        style={styles.button}
        onPress={() => dispatch(settingsChanged({ isControllerFlipped: !isFlipped }))}
      />
      <ControlButton
        icon="format-list-bulleted"
        label={t('actions.timeline')}
        style={styles.button}
        onPress={() => openSheet({ name: 'timeline' })}
      />
      <ControlButton
        testID="menu"
        icon="cog-outline"
        label={t('actions.menu')}
        style={styles.button}
        onPress={openMenu}
      />
    </View>
  );
}
