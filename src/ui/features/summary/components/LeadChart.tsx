import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MatchReport } from '@domain/match/report';
import { SIDES, type Side } from '@domain/match/team';
import { getTeamColours } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { isolateName } from '@ui/shared/i18n/matchText';
import { usePalette } from '@ui/shared/theme/themedStyles';
import { getVisibleColour } from '@ui/shared/theme/visibleColour';

import { SummaryCard } from './SummaryCard';
import { TeamDot } from './TeamDot';

const WIDTH = 400;
const HEIGHT = 96;
const BASELINE = HEIGHT / 2;
const STROKE_WIDTH = 1;
const STROKE_PROPS = { strokeWidth: STROKE_WIDTH, vectorEffect: 'non-scaling-stroke' } as const;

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
  const pointHeight = (BASELINE - STROKE_WIDTH) / Math.max(1, ...SIDES.map(getLargestLead));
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
      <View style={layoutStyles.row}>
        <TeamDot match={match} side={side} />
        <Typography variant="caption" style={layoutStyles.shrink}>
          {lead > 0 ? t('summary.largestLead', { team, lead }) : t('summary.neverLed', { team })}
        </Typography>
      </View>
    );
  }

  function renderArea(side: Side): ReactElement {
    const colour = getTeamColours(match)[side];
    const visibleColour = getVisibleColour(colour, palette);
    const direction = side === 'home' ? 1 : -1;
    return (
      <Path
        key={side}
        d={buildStepPath(leads[side].map(lead => direction * lead * pointHeight))}
        // A darkened yellow would be brown, so on a light card only the outline changes.
        fill={palette.isDark ? visibleColour : colour}
        stroke={visibleColour}
        {...STROKE_PROPS}
      />
    );
  }

  return (
    <SummaryCard testID="lead-chart" title={t('summary.lead')}>
      {renderLegend('home')}
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={periodLines} stroke={palette.muted} strokeOpacity={0.5} {...STROKE_PROPS} />
        {SIDES.map(renderArea)}
        <Path d={`M0 ${BASELINE}H${WIDTH}`} stroke={palette.muted} strokeWidth={2 * STROKE_WIDTH} />
      </Svg>
      {renderLegend('away')}
    </SummaryCard>
  );
}
