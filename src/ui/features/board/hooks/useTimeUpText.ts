import { useTranslation } from 'react-i18next';

import { formatDate } from '@ui/shared/i18n/dateText';

import { useBoardSelector } from './useBoardSelector';

/** Says when the period's time ran out, because a locked phone sounds no horn. */
export function useTimeUpText(): string | null {
  const { t, i18n } = useTranslation();
  const timeUpAt = useBoardSelector(match => match.timeUpAt);
  return timeUpAt === null
    ? null
    : t('board.timeRanOut', { time: formatDate(i18n, 'time', new Date(timeUpAt).toISOString()) });
}
