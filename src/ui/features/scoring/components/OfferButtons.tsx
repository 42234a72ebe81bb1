import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCountdown } from '@domain/match/clockText';
import type { Offer } from '@domain/match/offers';
import type { Side } from '@domain/match/team';
import { shortenName } from '@domain/text/distinctNames';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';
import { RADIUS } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';
import { createThemedStyles, usePalette } from '@ui/shared/theme/themedStyles';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';
import { useTeam } from '../hooks/useTeam';

interface OfferAppearance {
  isOnBoard: boolean;
  /** Drops icons and lengths, and uses smaller text. */
  isCompact: boolean;
  scale: number;
}

type SingleOffer = Exclude<Offer, { kind: 'chooseServer' }>;

interface OfferContent {
  icon: IconName;
  label: string;
  lengthText?: string;
  onPress(): void;
}

const TEXT_PROPS = { variant: 'digits', numberOfLines: 1, allowFontScaling: false } as const;
const MAX_BUTTON_WIDTH = 260;

const useStyles = createThemedStyles(palette => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
  },
  onPage: { borderWidth: 1.5, borderColor: palette.accent, backgroundColor: palette.card },
  onBoard: { backgroundColor: BOARD_COLOURS.control },
  serverButton: { flexShrink: 1, flexBasis: 44 },
  question: { alignSelf: 'center', textAlign: 'center' },
}));

function getFontSize({ isCompact, scale }: OfferAppearance): number {
  return (isCompact ? 14 : 17) * scale;
}

function useOfferContent(offer: SingleOffer): OfferContent {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAction, endPeriod } = useScoringActions();
  switch (offer.kind) {
    case 'endGame':
      return { icon: 'flag-checkered', label: getEndPeriodLabel(t, match), onPress: endPeriod };
    case 'playOnOrDraw':
      return { icon: 'equal', label: t('ending.playOnOrDraw'), onPress: endPeriod };
    case 'break':
      return {
        icon: 'timer-sand',
        label: t(`countdowns.${offer.breakKind}`),
        lengthText: formatCountdown(offer.lengthMs),
        onPress: () => applyAction({ type: 'startBreak' }),
      };
    case 'swapSides':
      return {
        icon: 'swap-horizontal',
        label: t('actions.swapSides'),
        onPress: () => applyAction({ type: 'swapSides' }),
      };
  }
}

export function OfferButton({
  offer,
  ...appearance
}: OfferAppearance & { offer: SingleOffer }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { icon, label, lengthText, onPress } = useOfferContent(offer);
  const { isOnBoard, isCompact, scale } = appearance;
  const colour = isOnBoard ? BOARD_COLOURS.highlight : palette.accentText;
  return (
    <Touchable
      role="button"
      label={lengthText ? `${label}. ${lengthText}` : label}
      style={[
        styles.button,
        isOnBoard ? [styles.onBoard, { maxWidth: MAX_BUTTON_WIDTH * scale }] : styles.onPage,
      ]}
      onPress={onPress}
    >
      {!isCompact && <Icon name={icon} size={20 * scale} colour={colour} />}
      <Typography {...TEXT_PROPS} style={{ fontSize: getFontSize(appearance), color: colour }}>
        {lengthText && !isCompact ? `${label} ${lengthText}` : label}
      </Typography>
    </Touchable>
  );
}

export function ServerChoice({
  sides,
  ...appearance
}: OfferAppearance & { sides: Side[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontSize = getFontSize(appearance);
  return (
    <>
      <Typography
        {...TEXT_PROPS}
        numberOfLines={2}
        style={[
          styles.question,
          { fontSize, width: fontSize * (appearance.isCompact ? 3.1 : 5.4) },
          appearance.isOnBoard && { color: BOARD_COLOURS.text },
        ]}
      >
        {t('offers.whoServes')}
      </Typography>
      {sides.map(side => (
        <ServerButton key={side} side={side} {...appearance} />
      ))}
    </>
  );
}

function ServerButton({ side, ...appearance }: OfferAppearance & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const team = useTeam(side);
  const { applyAction } = useScoringActions();
  const shortName = shortenName(team.name, team.opponentName, appearance.isCompact ? 8 : 12);
  return (
    <Touchable
      role="button"
      testID={`server-${side}`}
      label={`${t('offers.whoServes')} ${shortName}`}
      style={[
        styles.button,
        styles.serverButton,
        team.fillStyle,
        { maxWidth: MAX_BUTTON_WIDTH * appearance.scale },
      ]}
      onPress={() => applyAction({ type: 'setServer', side })}
    >
      <Typography
        {...TEXT_PROPS}
        style={{ fontSize: getFontSize(appearance), color: team.textColour }}
      >
        {shortName}
      </Typography>
    </Touchable>
  );
}
