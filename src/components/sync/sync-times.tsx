import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useToday } from '@/hooks/records/use-today';
import type { SyncTimes as SyncTimesProps } from '@/services/sync/sync-status';
import { toCalendarDate } from '@domain/calendar-date';

/** A failure is shown only until the next success. */
export function SyncTimes({ lastSuccessAt, lastFailureAt }: SyncTimesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();

  function formatTimestamp(timestamp: string): string {
    const date = toCalendarDate(timestamp);
    const time = lightFormat(timestamp, 'HH:mm');
    return date === today ? t('sync.todayAt', { time }) : `${formatDate(date)}, ${time}`;
  }

  return (
    <ListGroup>
      <ListRow
        icon="synced"
        label={t('sync.lastSuccess')}
        description={lastSuccessAt ? formatTimestamp(lastSuccessAt) : t('sync.never')}
      />
      {lastFailureAt !== null && lastFailureAt >= (lastSuccessAt ?? '') && (
        <ListRow
          icon="syncFailed"
          label={t('sync.lastFailure')}
          description={formatTimestamp(lastFailureAt)}
        />
      )}
    </ListGroup>
  );
}
