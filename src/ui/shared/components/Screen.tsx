import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsWindowShort } from '../hooks/windowSpace';
import { SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Typography } from './Typography';

interface ScreenLayoutProps {
  title: string;
  /** Without it, the title is large. */
  onBack?(): void;
  headerAction?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** True if `children` holds a list that scrolls by itself. */
  hasOwnList?: boolean;
  children: ReactNode;
}

const useStyles = createThemedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));

export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  hasOwnList = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWindowShort = useIsWindowShort();
  // Not 0 while the storage banner is showing.
  const screenTop = useSafeAreaFrame().y;
  const isHeaderFixed = hasOwnList || !isWindowShort;

  const header = (
    <View style={[layoutStyles.contentColumn, layoutStyles.row, styles.header]}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Typography
        role="heading"
        variant={onBack ? 'title' : 'largeTitle'}
        maxFontSizeMultiplier={1.4}
        style={layoutStyles.fill}
      >
        {title}
      </Typography>
      {headerAction}
    </View>
  );

  return (
    <SafeAreaView style={styles.page}>
      {/* Edge-to-edge Android no longer resizes the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={screenTop}
        style={layoutStyles.fill}
      >
        {isHeaderFixed && header}
        {hasOwnList ? (
          <View style={[layoutStyles.contentColumn, layoutStyles.fill]}>{children}</View>
        ) : (
          <FormScrollView>
            {!isHeaderFixed && header}
            <View style={[layoutStyles.contentColumn, styles.content]}>{children}</View>
          </FormScrollView>
        )}
        {footer && <View style={[layoutStyles.contentColumn, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
