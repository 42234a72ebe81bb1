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
import { useIsLastGameShown } from './LastGameProvider';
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
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });

/** Returns the number of the last finished game if `side` won it. */
function getWonGameNumber({ games }: Match, side: Side): number | null {
  const lastGame = games.at(-1);
  return lastGame && getLeader(lastGame) === side ? games.length : null;
}

/**
 * A solid bar marks the server or the winner, so only one half has it. A receiver's game point and
 * a retirement are outlined.
 */
export function TeamFlag({ side, colour }: TeamFlagProps): ReactElement {
  const { t } = useTranslation();
  const { unit, footer } = useBoardLayout().half;
  const showsLastGame = useIsLastGameShown();
  const { canServe, isServing, wonGameNumber, flag, gameName } = useBoardSelector(match => {
    const status = getTeamStatus(match, side);
    return {
      canServe: hasServe(match.rules) && match.state !== 'finished',
      isServing: status.isServing && !showsLastGame,
      wonGameNumber: showsLastGame ? getWonGameNumber(match, side) : null,
      flag: showsLastGame ? null : status.flag,
      gameName: status.gameName,
    };
  });
  const text =
    wonGameNumber === null
      ? getFlagText(t, { flag, gameName })
      : t(`board.gameWon.${gameName}`, { number: wonGameNumber });
  const isOutlined = flag !== null && flag !== 'winner' && !isServing;
  const backgroundColor = isOutlined ? colour : getTextColourOn(colour);
  const flagStyle = {
    maxHeight: footer.height - 0.04 * unit,
    paddingHorizontal: 0.014 * unit,
    borderWidth: 0.006 * unit,
    borderRadius: 0.03 * unit,
    borderColor: getTextColourOn(colour),
    backgroundColor,
  };
  // The receiver's flag stays mounted, so that a change of serve renders none of its content.
  return (
    <View
      testID={isServing ? `serve-${side}` : `flag-${side}`}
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
  const { arrangement, half } = useBoardLayout();
  // Beside a notch there is room for one phrase, and the ball stands for the serve.
  const showsServeText = showsServe && (text === null || arrangement !== 'notches');
  const height = 0.064 * half.unit;
  const ballStyle = {
    width: height,
    height,
    borderRadius: height / 2,
    backgroundColor: textColour,
  };
  return (
    <ScaleToFit gap={0.025 * half.unit} style={layoutStyles.fill}>
      {showsServe && <View style={ballStyle} />}
      <Capitals height={height} colour={textColour}>
        {[showsServeText && t('board.serve'), text].filter(Boolean).join(' · ')}
      </Capitals>
    </ScaleToFit>
  );
});
