import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { newCodeRequested, selectDisplay, selectPasscode } from '@state/link/display/displaySlice';
import { selectDisplayAddress, selectListedName } from '@state/link/display/ownListing';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Screen } from '@ui/shared/components/Screen';
import { Typography } from '@ui/shared/components/Typography';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useIsWindowShort } from '@ui/shared/hooks/windowSpace';
import { MAX_CONTENT_WIDTH, SPACING } from '@ui/shared/theme/metrics';

import { formatPasscode, spellPasscode } from '../passcodeText';
import { LockNotice, NetworkNotice } from './NetworkNotices';
import { StatusPill } from './StatusPill';

/** The passcode's font size as a fraction of its card's width. */
const PASSCODE_SIZE_RATIO = 0.27;

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  group: { alignItems: 'center', gap: SPACING.sm },
  card: { alignSelf: 'stretch', alignItems: 'center', gap: 0, paddingHorizontal: 0 },
  address: { justifyContent: 'center', columnGap: SPACING.xs, rowGap: 0 },
});

export function PasscodeView({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const passcode = useAppSelector(selectPasscode);
  const { lock } = useAppSelector(selectDisplay);
  const deviceName = useAppSelector(selectListedName);
  const address = useAppSelector(selectDisplayAddress);
  const { width } = useWindowDimensions();
  const isSideBySide = useIsWindowShort();
  const cardWidth = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg) / (isSideBySide ? 2 : 1);
  const groupStyle = [styles.group, isSideBySide && layoutStyles.fill];

  const footer = (
    <>
      {address !== null && (
        <View style={[layoutStyles.wrappingRow, styles.address]}>
          <Typography variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {t('display.addressHint')}
          </Typography>
          <Typography testID="address" variant="control" maxFontSizeMultiplier={1.4}>
            {address}
          </Typography>
        </View>
      )}
      <Button
        icon="refresh"
        label={t('display.newCode')}
        isCompact={isSideBySide}
        onPress={() => dispatch(newCodeRequested())}
      />
    </>
  );

  return (
    <Screen title={t('home.beDisplay')} footer={footer} onBack={onBack}>
      <NetworkNotice />
      <LockNotice lockedUntil={lock.lockedUntil} />
      <View style={[isSideBySide && layoutStyles.row, styles.body]}>
        <View style={groupStyle}>
          <Icon name="access-point" size={48} tone="accentText" />
          <Typography variant="control" tone="muted" style={layoutStyles.centredText}>
            {t('display.instructions')}
          </Typography>
          <Typography
            variant={isSideBySide ? 'title' : 'largeTitle'}
            style={layoutStyles.centredText}
          >
            {deviceName}
          </Typography>
        </View>
        <View style={groupStyle}>
          {passcode !== null && (
            <PasscodeCard passcode={passcode} fontSize={cardWidth * PASSCODE_SIZE_RATIO} />
          )}
          <StatusPill />
        </View>
      </View>
    </Screen>
  );
}

function PasscodeCard({
  passcode,
  fontSize,
}: {
  passcode: string;
  fontSize: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('display.passcode')} ${spellPasscode(passcode)}`}
      style={styles.card}
    >
      <Typography variant="overline" tone="muted">
        {t('display.passcode')}
      </Typography>
      <Typography testID="passcode" variant="digits" allowFontScaling={false} style={{ fontSize }}>
        {formatPasscode(passcode)}
      </Typography>
    </Card>
  );
}
