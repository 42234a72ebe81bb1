import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/match/match';
import type { TableColumn } from '@domain/match/reportTables';
import { SIDES, type Side } from '@domain/match/team';
import { Typography } from '@ui/shared/components/Typography';
import { formatColumnHeading } from '@ui/shared/i18n/reportText';
import { SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const PERIOD_COLUMN_WIDTH = 30;
const RESULT_COLUMN_WIDTH = 54;
const MAX_NAME_WIDTH = 120;
const NAME_WIDTH_PER_CHARACTER = 10;
const MAX_FONT_SCALE = 1.4;

interface PeriodTableProps {
  match: Match;
  columns: TableColumn[];
  sides?: readonly Side[];
}

const useStyles = createThemedStyles(palette => ({
  // Without room beside the numbers, a name moves above them, so that no column is out of view.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  teamRow: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderTopColor: palette.outline },
  nameCell: { flexGrow: 3, flexShrink: 1 },
  name: { fontSize: 16, textAlign: 'left' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1 },
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: 2 },
  heading: { fontSize: 12 },
  count: { fontSize: 16, fontVariant: ['tabular-nums'] },
}));

function getColumnWidth({ heading }: TableColumn): number {
  const isOnePeriod = typeof heading === 'object' && heading.firstPeriod === heading.lastPeriod;
  return isOnePeriod ? PERIOD_COLUMN_WIDTH : RESULT_COLUMN_WIDTH;
}

export function PeriodTable({ match, columns, sides = SIDES }: PeriodTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const nameLength = Math.max(match.home.name.length, match.away.name.length);
  const nameWidth = Math.min(MAX_NAME_WIDTH, nameLength * NAME_WIDTH_PER_CHARACTER);
  const cellsWidth = columns.reduce((sum, column) => sum + getColumnWidth(column), 0);
  const formatHeading = ({ heading }: TableColumn): string =>
    formatColumnHeading(t, match.rules, heading);

  // Every row has the same widths, so all of them wrap at the same column.
  function renderRow(name: ReactNode, renderCell: (column: TableColumn) => ReactNode): ReactNode {
    return (
      <>
        <View style={[styles.nameCell, { flexBasis: nameWidth * scale }]}>{name}</View>
        <View style={[styles.cells, { flexBasis: cellsWidth * scale }]}>
          {columns.map(column => (
            <View
              key={formatHeading(column)}
              style={[styles.cell, { flexBasis: getColumnWidth(column) * scale }]}
            >
              {renderCell(column)}
            </View>
          ))}
        </View>
      </>
    );
  }

  function renderTeamRow(side: Side): ReactElement {
    const { name } = match[side];
    const counts = columns.map(column => `${formatHeading(column)} ${column.counts[side]}`);
    return (
      <View
        key={side}
        accessible
        role="group"
        aria-label={`${name}: ${counts.join(', ')}`}
        style={[styles.row, styles.teamRow]}
      >
        {renderRow(
          <Typography variant="control" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
            {name}
          </Typography>,
          column => (
            <Typography
              variant={column.winner === side ? 'label' : 'body'}
              tone={column.winner === null || column.winner === side ? 'text' : 'muted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.count}
            >
              {column.counts[side]}
            </Typography>
          ),
        )}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {renderRow(null, column => (
          <Typography
            variant="caption"
            tone={typeof column.heading === 'object' ? 'muted' : 'accentText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.heading}
          >
            {formatHeading(column)}
          </Typography>
        ))}
      </View>
      {sides.map(renderTeamRow)}
    </View>
  );
}
