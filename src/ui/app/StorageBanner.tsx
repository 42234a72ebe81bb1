import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { selectStorageStatus } from '@state/records/recordsSlice';
import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useAppContext, useAppSelector } from '@ui/shared/hooks/store';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { SPACING } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

const styles = StyleSheet.create({
  banner: { backgroundColor: BOARD_COLOURS.highlight },
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  message: { flex: 1, color: BOARD_COLOURS.onHighlight },
});

/** Shows storage problems above `children`, which it moves down rather than covers. */
export function StorageBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { storage } = useAppContext();
  const { saveProblem, hasUnseenCorruption } = useAppSelector(selectStorageStatus);
  const problem = saveProblem ?? (hasUnseenCorruption ? 'corrupt' : null);
  const message = problem && t(`storage.${problem}`);
  useAnnouncement(message);
  return (
    <>
      {message !== null && (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
          <StatusBar barStyle="dark-content" />
          <View role="alert" aria-live="polite" style={[layoutStyles.row, styles.content]}>
            <Icon name="alert" size={20} colour={BOARD_COLOURS.onHighlight} />
            <Typography variant="caption" maxFontSizeMultiplier={1.3} style={styles.message}>
              {message}
            </Typography>
            {problem === 'corrupt' && (
              <Button
                isCompact
                label={t('common.dismiss')}
                onPress={storage.acknowledgeCorruption}
              />
            )}
          </View>
        </SafeAreaView>
      )}
      {/* A nested provider measures the insets that remain below the banner. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}
