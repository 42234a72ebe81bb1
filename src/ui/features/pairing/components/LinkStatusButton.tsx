import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectComparison, selectIsRestoreRecent } from '@state/link/controller/comparisonSlice';
import { selectControllerLink, selectDelivery } from '@state/link/controller/controllerSlice';
import type { RootState } from '@state/rootReducer';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { selectShownControllerStatus } from '../shownStatus';
import { ComparisonSheet } from './ComparisonSheet';
import { LinkStatusIcon } from './LinkStatusIcon';

const useStyles = createThemedStyles(palette => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));

function selectDetailText(state: RootState, t: TFunction): string {
  const link = selectControllerLink(state);
  if (link.status === 'unpaired') {
    return t('linkStatus.tapToPair');
  }
  if (link.status === 'refused' && link.refusal.reason === 'version') {
    return t('pair.otherVersion');
  }
  if (link.status === 'refused' || link.status === 'revoked') {
    return t('linkStatus.pairAgain');
  }
  if (selectComparison(state).status === 'diverged') {
    return t('handover.divergedTitle');
  }
  if (selectIsRestoreRecent(state)) {
    return t('handover.restored');
  }
  return selectDelivery(state) === 'onTime'
    ? link.pairing.peerName
    : t('linkStatus.unacknowledged');
}

function LinkStatusButtonView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectShownControllerStatus);
  const detailText = useAppSelector(state => selectDetailText(state, t));
  const isRestoreRecent = useAppSelector(selectIsRestoreRecent);
  const statusText = t(`linkStatus.${status}`);
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  useAnnouncement(isRestoreRecent ? detailText : statusText);
  return (
    <>
      <Touchable
        role="button"
        testID="link-status"
        aria-live="polite"
        label={`${statusText}, ${detailText}`}
        style={[layoutStyles.row, styles.pill]}
        onPress={() => navigation.navigate('Pair', { purpose: 'managePairing' })}
      >
        <LinkStatusIcon status={status} size={18} />
        <View style={layoutStyles.shrink}>
          {isRestoreRecent ? (
            <Typography {...textProps} tone="accentText" numberOfLines={2}>
              {detailText}
            </Typography>
          ) : (
            <>
              <Typography {...textProps}>{statusText}</Typography>
              <Typography {...textProps} tone="muted">
                {detailText}
              </Typography>
            </>
          )}
        </View>
      </Touchable>
      <ComparisonSheet />
    </>
  );
}

export const LinkStatusButton = memo(LinkStatusButtonView);
