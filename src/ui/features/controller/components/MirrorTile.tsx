import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { listPhotoUris } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { shortenName } from '@domain/text/distinctNames';
import { describeTeam, TeamScore } from '@ui/features/board';
import { useActiveMatch, useMatchSelector, useTeam } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { RADIUS } from '@ui/shared/theme/metrics';

import { FixedText } from './FixedText';
import { FoulsBadge, SecondaryScore, ServeMarker, TileFooter } from './MirrorBadges';

/** A shorter tile has no footer, and shows the fouls beside the score. */
const MIN_HEIGHT_FOR_FOOTER = 92;
/** The size at which `scale` is 1. */
const REFERENCE_SIZE = { width: 150, height: 120 };
/** In em. A name of wider letters is cut in its middle. */
const AVERAGE_LETTER_WIDTH = 0.44;
const MIN_NAME_SIZE = 14;

interface MirrorTileProps {
  side: Side;
  size?: { width: number; height: number };
  isOnRight: boolean;
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: 6, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  reversed: { flexDirection: 'row-reverse' },
});

export function MirrorTile({
  side,
  size = REFERENCE_SIZE,
  isOnRight,
}: MirrorTileProps): ReactElement {
  const { name, opponentName, fillStyle, textColour } = useTeam(side);
  const team = useMatchSelector(match => match[side]);
  // Both tiles leave room for either team's photo, so that their names and scores match in size.
  const hasPhotos = useMatchSelector(match => listPhotoUris(match).length > 0);
  const scale = Math.max(
    1,
    Math.min(size.width / REFERENCE_SIZE.width, size.height / REFERENCE_SIZE.height),
  );
  const hasFooter = size.height >= MIN_HEIGHT_FOR_FOOTER;
  const photoSize = hasFooter && hasPhotos ? 22 * scale : 0;
  const nameWidth = size.width - photoSize - 16;
  const longestLength = Math.max(name.length, opponentName.length);
  const fittedSize = nameWidth / (longestLength * AVERAGE_LETTER_WIDTH);
  const nameSize = Math.max(MIN_NAME_SIZE, Math.min(hasFooter ? 17 * scale : 15, fittedSize));
  const maxNameLength = Math.floor(nameWidth / (MIN_NAME_SIZE * AVERAGE_LETTER_WIDTH));
  const badgeProps = { side, scale: hasFooter ? scale : 0.85, colour: textColour };
  const spacing = hasFooter ? 5 * scale : 2;
  return (
    <LabelledTile
      side={side}
      style={[
        styles.tile,
        fillStyle,
        { gap: spacing, paddingTop: spacing, paddingBottom: 5 * scale },
      ]}
    >
      <View style={[styles.line, { minHeight: photoSize }]}>
        {photoSize > 0 && team.photoUri !== null && (
          <TeamAvatar team={team} opponentName={opponentName} size={photoSize} isOnTeamColour />
        )}
        <FixedText
          size={nameSize}
          colour={textColour}
          ellipsizeMode="middle"
          style={layoutStyles.shrink}
        >
          {shortenName(name, opponentName, maxNameLength)}
        </FixedText>
      </View>
      <View style={[layoutStyles.fill, styles.line, isOnRight && styles.reversed]}>
        {!hasFooter && <FoulsBadge {...badgeProps} />}
        <ServeMarker {...badgeProps} />
        <TeamScore side={side} hasPulse={false} />
        <SecondaryScore {...badgeProps} />
      </View>
      {hasFooter && <TileFooter {...badgeProps} />}
    </LabelledTile>
  );
}

/** Subscribes apart from its children, so that a point renders none of them for the label's sake. */
function LabelledTile({ side, ...viewProps }: ViewProps & { side: Side }): ReactElement {
  const { t } = useTranslation();
  // Not in a selector, which would run before the state is sent to the display.
  const label = describeTeam(t, useActiveMatch(), side);
  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={label}
      testID={`mirror-${side}`}
      {...viewProps}
    />
  );
}
