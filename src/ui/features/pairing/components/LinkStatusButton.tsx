import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectController } from '@state/link/controller/controllerSlice';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { LinkStatusIcon } from '@ui/shared/components/LinkStatusIcon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const useStyles = createThemedStyles(palette => ({
  pill: {
    flexShrink: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));

function LinkStatusButtonView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { status, pairing, rejection, isAckOverdue } = useAppSelector(selectController);

  function getDetailText(): string {
    if (rejection !== null) {
      return t(rejection === 'version' ? 'pair.otherVersion' : 'linkStatus.pairAgain');
    }
    if (pairing === null) {
      return t('linkStatus.tapToPair');
    }
    return isAckOverdue ? t('linkStatus.unacknowledged') : pairing.peerName;
  }

  const statusText = t(pairing === null ? 'linkStatus.notPaired' : `linkStatus.${status}`);
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  useAnnouncement(statusText);
  return (
    <Touchable
      role="button"
      testID="link-status"
      aria-live="polite"
      label={`${statusText}, ${getDetailText()}`}
      style={[layoutStyles.row, styles.pill]}
      onPress={() => navigation.navigate('Pair', { purpose: 'managePairing' })}
    >
      <LinkStatusIcon status={status} size={18} />
      <View style={layoutStyles.shrink}>
        <Typography {...textProps}>{statusText}</Typography>
        <Typography {...textProps} tone="muted">
          {getDetailText()}
        </Typography>
      </View>
    </Touchable>
  );
}

export const LinkStatusButton = memo(LinkStatusButtonView);
