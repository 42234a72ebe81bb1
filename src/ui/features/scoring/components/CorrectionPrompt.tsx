import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@ui/shared/components/Button';
import { ListRow } from '@ui/shared/components/ListRow';
import { SheetBody } from '@ui/shared/components/Sheet';

import { useScoringActions } from '../hooks/useScoringActions';

export function CorrectionPrompt({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { applyAndCloseSheet, openSheet } = useScoringActions();
  return (
    <SheetBody>
      <View>
        <ListRow
          icon="swap-horizontal"
          label={t('correction.transfer')}
          onPress={() =>
            applyAndCloseSheet({ type: 'correctEntry', eventId, correction: 'transfer' })
          }
        />
        <ListRow
          isDanger
          icon="close-circle-outline"
          label={t('correction.remove')}
          onPress={() =>
            applyAndCloseSheet({ type: 'correctEntry', eventId, correction: 'remove' })
          }
        />
      </View>
      <Button label={t('common.back')} onPress={() => openSheet({ name: 'timeline' })} />
    </SheetBody>
  );
}
