import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import type { MatchReport } from '@domain/match/report';
import { SIDES, type Side } from '@domain/match/team';
import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { isolateName } from '@ui/shared/i18n/matchText';
import { usePalette } from '@ui/shared/theme/themedStyles';

const WIDTH = 400;
const HEIGHT = 96;
const BASELINE = HEIGHT / 2;

/** Draws a step area from the baseline. `heights` has one entry for each change of score. */
function buildStepPath(heights: number[]): string {
  const stepWidth = WIDTH / heights.length;
  const steps = heights.map(
    (height, index) => `V${(BASELINE - height).toFixed(1)}H${((index + 1) * stepWidth).toFixed(1)}`,
  );
  return `M0 ${BASELINE}${steps.join('')}V${BASELINE}Z`;
}

/** Home's lead is above the line and Away's below it. Vertical lines separate the periods. */
export function LeadChart({
  report: { match, leadSamples },
}: {
  report: MatchReport;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const leads: Record<Side, number[]> = {
    home: leadSamples.map(({ lead }) => Math.max(0, lead)),
    away: leadSamples.map(({ lead }) => Math.max(0, -lead)),
  };
  const getLargestLead = (side: Side): number =>
    leads[side].reduce((max, lead) => Math.max(max, lead));
  const pointHeight = BASELINE / Math.max(1, ...SIDES.map(getLargestLead));
  const periodLines = leadSamples
    .map(({ period }, index) =>
      index > 0 && period !== leadSamples[index - 1]?.period
        ? `M${(index * WIDTH) / leadSamples.length} 0V${HEIGHT}`
        : '',
    )
    .join('');

  function renderLegend(side: Side): ReactElement {
    const team = isolateName(match[side].name);
    const lead = getLargestLead(side);
    return (
      <Typography variant="caption">
        {lead > 0 ? t('summary.largestLead', { team, lead }) : t('summary.neverLed', { team })}
      </Typography>
    );
  }

  return (
    <Card testID="lead-chart" style={layoutStyles.stack}>
      <Typography role="heading" variant="overline" tone="muted">
        {t('summary.lead')}
      </Typography>
      {renderLegend('home')}
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={buildStepPath(leads.home.map(lead => lead * pointHeight))}
          fill={match.home.colour}
        />
        <Path
          d={buildStepPath(leads.away.map(lead => -lead * pointHeight))}
          fill={match.away.colour}
        />
        <Path
          d={`M0 ${BASELINE}H${WIDTH}${periodLines}`}
          stroke={palette.muted}
          strokeWidth={0.5}
        />
      </Svg>
      {renderLegend('away')}
    </Card>
  );
}
