import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@domain/match/team';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';

import { fitName } from '../fitName';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { BoardText } from './BoardText';

const MIN_SCALE_FOR_TWO_LINES = 0.55;

interface TeamHeaderProps extends Team {
  scale: number;
  /** Aligns the header to the right edge. */
  isMirrored: boolean;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  mirroredHeader: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
});

function TeamHeaderView({ scale, isMirrored, ...team }: TeamHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [textArea, handleLayout] = useMeasuredSize();
  const alignment = isMirrored ? styles.right : styles.left;
  return (
    <View
      style={[
        styles.header,
        isMirrored && styles.mirroredHeader,
        { height: 14 + 44 * scale, gap: 10 * scale },
      ]}
    >
      <TeamAvatar isOnTeamColour team={team} size={48 * scale} />
      <View style={styles.text} onLayout={handleLayout}>
        <BoardText
          size={fitName(team.name, textArea?.width ?? Infinity, 34 * scale)}
          numberOfLines={scale < MIN_SCALE_FOR_TWO_LINES ? 1 : 2}
          style={alignment}
        >
          {team.name}
        </BoardText>
        <BoardText variant="overline" size={12 * scale} style={alignment}>
          {t(`sides.${team.side}`)}
        </BoardText>
      </View>
    </View>
  );
}

/** Takes the team's fields as props, because a linked display gets a new object with every point. */
export const TeamHeader = memo(TeamHeaderView);
