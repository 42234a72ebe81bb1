import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

const useStyles = createThemedStyles(palette => ({
  actions: { width: 100, paddingLeft: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.dangerFill,
  },
}));

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Under a closed row, the button would show through a pressed card and reach screen readers.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderActions(row: SwipeableMethods): ReactElement {
    function requestDeletion(): void {
      row.close();
      onDelete();
    }
    return (
      <View style={styles.actions}>
        {isRevealed && (
          <Touchable
            role="button"
            label={t('common.delete')}
            style={styles.button}
            onPress={requestDeletion}
          >
            <Icon name="trash-can-outline" tone="onDangerFill" />
            <Typography variant="control" tone="onDangerFill" maxFontSizeMultiplier={1.2}>
              {t('common.delete')}
            </Typography>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, row) => renderActions(row)}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children}
    </Swipeable>
  );
}
