import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { canStartWarmUp } from '@domain/match/countdown';
import { getSideOrder, isInPlay, type Match } from '@domain/match/match';
import { listOffers, type Offer } from '@domain/match/offers';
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
import { useShowOnDisplay } from '../hooks/useShowOnDisplay';

// Two columns where the sheet is wide enough, so that more of the menu fits a phone in landscape.
const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  row: { flexGrow: 1, flexBasis: 200, minHeight: 46 },
});

function isOfferedOnController(match: Match, kind: Offer['kind']): boolean {
  return match.mode === 'paired' && listOffers(match).some(offer => offer.kind === kind);
}

/** The controller's menu leaves out whatever that screen shows itself. */
function useMenuRows(match: Match): ListRowProps[] {
  const { t } = useTranslation();
  const { applyAndCloseSheet, endPeriod, openSheet } = useScoringActions();
  const enterRole = useEnterRole();
  const showOnDisplay = useShowOnDisplay();
  const isTapMode = match.mode === 'single';
  const isLive = match.state !== 'finished';
  // On the controller, a countdown takes the place of the clock's digits and of Reset.
  const hasClockRows =
    isInPlay(match) && hasClock(match.rules) && (isTapMode || match.countdown !== null);
  const rows: (ListRowProps | false)[] = [
    canStartWarmUp(match) && {
      icon: 'timer-sand',
      label: t('countdowns.warmUp'),
      onPress: () => applyAndCloseSheet({ type: 'startWarmUp' }),
    },
    isTapMode &&
      isInPlay(match) && {
        icon: 'skip-next-outline',
        label: getEndPeriodLabel(t, match),
        onPress: endPeriod,
      },
    isTapMode &&
      isLive && {
        icon: 'flag-checkered',
        label: t('actions.endMatch'),
        isDanger: true,
        onPress: () => openSheet({ name: 'endMatch' }),
      },
    hasClockRows && {
      icon: 'timer-edit-outline',
      label: t('actions.setClock'),
      onPress: () => openSheet({ name: 'setClock' }),
    },
    hasClockRows &&
      (match.clockRunning || match.clockMs > 0) && {
        icon: 'restore',
        label: t('actions.resetClock'),
        onPress: () => applyAndCloseSheet({ type: 'resetClock' }),
      },
    isTapMode &&
      isLive && {
        icon: 'format-list-bulleted',
        label: t('actions.timeline'),
        onPress: () => openSheet({ name: 'timeline' }),
      },
    !isOfferedOnController(match, 'swapSides') && {
      icon: 'swap-horizontal',
      label: t('actions.swapSides'),
      onPress: () => applyAndCloseSheet({ type: 'swapSides' }),
    },
    {
      icon: 'pencil-outline',
      label: t('actions.editTeams'),
      onPress: () => openSheet({ name: 'editTeams' }),
    },
    isInPlay(match) && {
      icon: 'tune-variant',
      label: t('actions.editRules'),
      onPress: () => openSheet({ name: 'editRules' }),
    },
    isTapMode &&
      isLive && {
        icon: 'monitor-share',
        label: t('actions.showOnDisplay'),
        onPress: showOnDisplay,
      },
    { icon: 'home-outline', label: t('common.backToHome'), onPress: () => enterRole(null) },
  ];
  return rows.filter(row => row !== false);
}

export function MatchMenu(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet } = useScoringActions();
  const rows = useMenuRows(match);
  const hasServerChoice =
    isInPlay(match) && hasServe(match.rules) && !isOfferedOnController(match, 'chooseServer');
  return (
    <SheetBody>
      {hasServerChoice && (
        <View style={layoutStyles.wrappingRow}>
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
      <View testID="menu-rows" style={styles.rows}>
        {rows.map(row => (
          <ListRow key={row.label} style={styles.row} {...row} />
        ))}
      </View>
    </SheetBody>
  );
}
