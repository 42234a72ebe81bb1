import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAreaGestures, type AreaGestures } from '@ui/shared/touch/useAreaGestures';

const GRIP_WIDTH = 12;

const styles = StyleSheet.create({
  // The gestures never see a grip on the phone's edge, so it neither scores nor hinders a tap.
  gestureLayer: { ...StyleSheet.absoluteFill, margin: GRIP_WIDTH },
});

/** A team's half in tap mode. Its gestures lie over its content, which takes no touches. */
export function GestureHalf({
  isEnabled,
  onTap,
  onSwipeDown,
  onLongPress,
  children,
  ...viewProps
}: AreaGestures & ViewProps): ReactElement {
  const { t } = useTranslation();
  const gesture = useAreaGestures({ isEnabled, onTap, onSwipeDown, onLongPress });

  const actions = [
    { name: 'activate', label: t('actions.addPoint'), run: onTap },
    { name: 'subtract', label: t('actions.subtractPoint'), run: onSwipeDown },
    { name: 'more', label: t('actions.moreActions'), run: onLongPress },
  ].filter(() => isEnabled);

  return (
    <View
      accessibilityHint={isEnabled ? t('actions.addPoint') : undefined}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={event =>
        actions.find(({ name }) => name === event.nativeEvent.actionName)?.run()
      }
      onAccessibilityTap={isEnabled ? onTap : undefined}
      {...viewProps}
    >
      {children}
      <View style={styles.gestureLayer}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layoutStyles.fill} />
        </GestureDetector>
      </View>
    </View>
  );
}
