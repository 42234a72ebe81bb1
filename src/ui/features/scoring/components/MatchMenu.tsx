import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { getSideOrder } from '@domain/match/match';
import { hasServe } from '@domain/match/serve';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { ListRow, type ListRowProps } from '@ui/shared/components/ListRow';
import { SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';
import { SPACING } from '@ui/shared/theme/metrics';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';

// Two columns where the sheet is wide enough, so that the menu fits a phone in landscape.
const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  row: { flexGrow: 1, flexBasis: 200 },
});

export function MatchMenu(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet, endPeriod, openSheet } = useScoringActions();
  const enterRole = useEnterRole();
  const isLive = match.state !== 'finished';
  const isTimed = isLive && hasClock(match.rules);
  const rows: (ListRowProps | false)[] = [
    isLive && {
      icon: 'skip-next-outline',
      label: getEndPeriodLabel(t, match),
      onPress: endPeriod,
    },
    isTimed && {
      icon: 'timer-edit-outline',
      label: t('actions.setClock'),
      onPress: () => openSheet({ name: 'setClock' }),
    },
    isTimed && {
      icon: 'restore',
      label: t('actions.resetClock'),
      onPress: () => applyAndCloseSheet({ type: 'resetClock' }),
    },
    {
      icon: 'swap-horizontal',
      label: t('actions.swapSides'),
      onPress: () => applyAndCloseSheet({ type: 'swapSides' }),
    },
    {
      icon: 'pencil-outline',
      label: t('actions.editTeams'),
      onPress: () => openSheet({ name: 'editTeams' }),
    },
    { icon: 'home-outline', label: t('common.backToHome'), onPress: () => enterRole(null) },
    isLive && {
      icon: 'flag-checkered',
      label: t('actions.endMatch'),
      isDanger: true,
      onPress: () => openSheet({ name: 'endMatch' }),
    },
  ];
  return (
    <SheetBody>
      {isLive && hasServe(match.rules) && (
        <View style={layoutStyles.stack}>
          <Typography variant="overline" tone="muted">
            {t('board.serving')}
          </Typography>
          <ChoiceChips
            label={t('board.serving')}
            options={getSideOrder(match)}
            selected={match.server}
            getOptionLabel={side => match[side].name}
            onSelect={side => applyAndCloseSheet({ type: 'setServer', side })}
          />
        </View>
      )}
      <View style={styles.rows}>
        {rows.map(row => row && <ListRow key={row.label} style={styles.row} {...row} />)}
      </View>
    </SheetBody>
  );
}
