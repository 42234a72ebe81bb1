import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';

export function SaveButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Button testID="confirm" variant="primary" label={t('common.save')} onPress={onPress} />;
}
