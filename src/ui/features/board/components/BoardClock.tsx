import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getClockToggle } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { useClockText } from '@ui/shared/hooks/useClockText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { BoardText } from './BoardText';

export interface BoardClockProps {
  match: Match;
  clockOffsetMs?: number;
  onClockPress?(): void;
}

const PRESS_ICONS = { pause: 'pause', start: 'play', moreActions: 'skip-next' } as const;

const styles = StyleSheet.create({ button: { flexDirection: 'row', alignItems: 'center' } });

export function BoardClock({ match, clockOffsetMs, onClockPress }: BoardClockProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const clockText = useClockText(match, clockOffsetMs);
  const reading = (
    <BoardText
      testID="clock"
      size={62 * scale}
      colour={match.timeUpAt === null ? BOARD_COLOURS.text : BOARD_COLOURS.highlight}
    >
      {clockText}
    </BoardText>
  );
  if (!onClockPress) {
    return reading;
  }
  const pressAction = getClockToggle(match) ?? 'moreActions';
  return (
    <Touchable
      role="button"
      label={`${clockText}, ${t(`actions.${pressAction}`)}`}
      style={styles.button}
      onPress={onClockPress}
    >
      <Icon name={PRESS_ICONS[pressAction]} size={26 * scale} colour={BOARD_COLOURS.muted} />
      {reading}
    </Touchable>
  );
}
