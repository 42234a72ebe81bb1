import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';

export const useCardStyles = createThemedStyles(palette => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { borderColor: palette.accent },
  list: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: palette.outline },
}));

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useCardStyles().card, style]} {...viewProps} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: Pick<ViewProps, 'children'>): ReactElement {
  const styles = useCardStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}
