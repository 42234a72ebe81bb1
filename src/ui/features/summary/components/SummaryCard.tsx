import type { ReactElement, ReactNode } from 'react';

import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';

interface SummaryCardProps {
  title: string;
  testID: string;
  children: ReactNode;
}

export function SummaryCard({ title, testID, children }: SummaryCardProps): ReactElement {
  return (
    <Card testID={testID} style={layoutStyles.stack}>
      <Typography role="heading" variant="overline" tone="muted">
        {title}
      </Typography>
      {children}
    </Card>
  );
}
