import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useIsKeyboardShown, useIsWindowShort } from '../hooks/windowSpace';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';
import { useViewChange } from '../touch/useViewChange';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { SheetPortal } from './SheetHost';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose(): void;
  /** A tap outside a form does not close it, so that typed text is not lost by accident. */
  isForm?: boolean;
  /** Renders a SheetBody. */
  children: ReactNode;
}

interface SheetBodyProps {
  /** Stays visible above the keyboard while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = createThemedStyles(palette => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
}));

const animations = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: 150 },
});

/**
 * The app's only modal, open while it is mounted and its screen is focused. It is drawn at the
 * root, with the app's contexts and its screen's navigation. Put any other provider inside it.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsFocused();
  // Runs before the panel mounts, so it blurs the screen's field and not one of the sheet's.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return isFocused ? (
    <SheetPortal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </SheetPortal>
  ) : null;
}

function SheetPanel({ title, onClose, isForm = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Not 0 while the storage banner is showing.
  const hostTop = useSafeAreaFrame().y;
  const isMotionReduced = useReducedMotion();
  const isWindowShort = useIsWindowShort();
  const hasRoomForHeader = !useIsKeyboardShown() || !isWindowShort;
  const titleRef = useRef<View>(null);
  useViewChange(title);
  useBackButton(onClose);

  // Waits for a layout, since iOS ignores the event for a view that is not mounted yet.
  function focusTitle(): void {
    if (titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[layoutStyles.fill, !isMotionReduced && animations.fadeIn]}
      onAccessibilityEscape={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hostTop}
        style={styles.scrim}
      >
        {!isForm && (
          <Pressable
            testID="sheet-backdrop"
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        )}
        <View
          style={[
            styles.sheet,
            { marginTop: insets.top + SPACING.sm, paddingBottom: insets.bottom },
          ]}
        >
          {hasRoomForHeader && (
            <View style={[layoutStyles.row, styles.header]}>
              <View
                key={title}
                ref={titleRef}
                accessible
                role="heading"
                style={layoutStyles.fill}
                onLayout={focusTitle}
              >
                <Typography variant="title" numberOfLines={2}>
                  {title}
                </Typography>
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          )}
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </>
  );
}
