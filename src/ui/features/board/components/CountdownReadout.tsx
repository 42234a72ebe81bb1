import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdownText } from '@ui/shared/hooks/useClockText';
import { describeCountdown } from '@ui/shared/i18n/matchText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardSelector } from '../hooks/useBoardSelector';
import { Caption, MainReadout } from './MainReadout';

interface BoardCountdown {
  label: string;
  text: string;
}

export function useBoardCountdown(getLabel: typeof describeCountdown): BoardCountdown {
  const { t } = useTranslation();
  const countdown = useBoardSelector(match => match.countdown);
  const clockOffsetMs = useBoardSelector((_match, offsetMs) => offsetMs);
  const label = useBoardSelector(match =>
    match.countdown ? getLabel(t, match, match.countdown) : '',
  );
  return { label, text: useCountdownText(countdown, clockOffsetMs) };
}

export function CountdownReadout({ label, text }: BoardCountdown): ReactElement {
  return (
    <MainReadout isCaptionAbove testID="countdown" text={text} colour={BOARD_COLOURS.highlight}>
      <Caption text={label} colour={BOARD_COLOURS.highlight} />
    </MainReadout>
  );
}

export function DisplayCountdown(): ReactElement {
  return <CountdownReadout {...useBoardCountdown(describeCountdown)} />;
}
