import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { hasServe } from '@domain/match/serve';
import { getLeader, type Side } from '@domain/match/team';
import { getTextColourOn } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { getFlagText, getTeamStatus } from '../teamStatus';
import { Capitals } from './Capitals';
import { ScaleToFit } from './ScaleToFit';

interface FlagContentProps {
  showsServe: boolean;
  text: string | null;
  textColour: string;
}

interface TeamFlagProps {
  side: Side;
  /** The colour of the team's half. */
  colour: string;
  showsLastGame: boolean;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  lines: { alignItems: 'center' },
});

function getGameWonText(t: TFunction, { games, rules }: Match, side: Side): string | null {
  const lastGame = games.at(-1);
  return lastGame && getLeader(lastGame) === side
    ? t(`board.gameWon.${rules.gameName}`, { number: games.length })
    : null;
}

/** A solid bar that marks the server, a game or match point, the winner or a retirement. */
export function TeamFlag({ side, colour, showsLastGame }: TeamFlagProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = useBoardLayout().half;
  const { isServing, text } = useBoardSelector(match => {
    if (showsLastGame) {
      return { isServing: false, text: getGameWonText(t, match, side) };
    }
    const status = getTeamStatus(match, side);
    return { isServing: status.isServing, text: getFlagText(t, status) };
  });
  const canServe = useBoardSelector(match => hasServe(match.rules) && match.state !== 'finished');
  const backgroundColor = getTextColourOn(colour);
  const flagStyle = {
    minWidth: 0.12 * unit,
    paddingHorizontal: 0.02 * unit,
    borderRadius: 0.03 * unit,
    backgroundColor,
  };
  // The receiver's flag stays mounted, so that a change of serve renders none of its content.
  return (
    <View
      testID={isServing ? `serve-${side}` : undefined}
      style={[layoutStyles.fill, flagStyle, !isServing && text === null && styles.hidden]}
    >
      <FlagContent
        showsServe={isServing || (canServe && text === null)}
        text={text}
        textColour={getTextColourOn(backgroundColor)}
      />
    </View>
  );
}

const FlagContent = memo(function FlagContentView({
  showsServe,
  text,
  textColour,
}: FlagContentProps): ReactElement {
  const { t } = useTranslation();
  const { unit, footer, isFooterNarrow } = useBoardLayout().half;
  const phrases = [showsServe ? t('board.serve') : null, text].filter(phrase => phrase !== null);
  const lines = footer.width > unit ? [phrases.join(' · ')] : phrases;
  const lineHeight = (lines.length > 1 ? 0.045 : 0.075) * unit;
  const ballSize = 0.075 * unit;
  const ballStyle = {
    width: ballSize,
    height: ballSize,
    borderRadius: ballSize / 2,
    backgroundColor: textColour,
  };
  return (
    <ScaleToFit gap={0.025 * unit} style={layoutStyles.fill}>
      {showsServe && !isFooterNarrow && <View style={ballStyle} />}
      <View style={[styles.lines, { gap: 0.014 * unit }]}>
        {lines.map(line => (
          <Capitals key={line} height={lineHeight} colour={textColour}>
            {line}
          </Capitals>
        ))}
      </View>
    </ScaleToFit>
  );
});
