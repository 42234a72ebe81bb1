import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardShown, useIsWindowShort } from '../hooks/windowSpace';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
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

/**
 * The app's only modal, open while it is mounted. iOS cannot present a modal while another is
 * closing, so a flow of several steps changes one sheet's children instead of replacing it.
 */
export function Sheet(props: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onClose}
    >
      {/* The modal covers the whole window, so its insets can differ from the screen's. */}
      <SafeAreaProvider>
        <SheetPanel {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}

function SheetPanel({ title, onClose, isForm = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort();
  const hasRoomForHeader = !useIsKeyboardShown() || !isWindowShort;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      {!isForm && (
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      )}
      <View
        style={[styles.sheet, { marginTop: insets.top + SPACING.sm, paddingBottom: insets.bottom }]}
      >
        {hasRoomForHeader && (
          <View style={[layoutStyles.row, styles.header]}>
            <Typography role="heading" variant="title" numberOfLines={2} style={layoutStyles.fill}>
              {title}
            </Typography>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </>
  );
}
