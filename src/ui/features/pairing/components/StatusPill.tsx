import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { selectShownDisplayStatus } from '../shownStatus';
import { LinkStatusIcon } from './LinkStatusIcon';

const useStyles = createThemedStyles(palette => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));

export function StatusPill(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAppSelector(selectShownDisplayStatus);
  const statusText = t(`linkStatus.${status}`);
  return (
    <View
      accessible
      role="status"
      testID="link-status"
      aria-label={statusText}
      aria-live="polite"
      style={[layoutStyles.row, styles.pill]}
    >
      <LinkStatusIcon status={status} size={16} />
      <Typography variant="control">{statusText}</Typography>
    </View>
  );
}
