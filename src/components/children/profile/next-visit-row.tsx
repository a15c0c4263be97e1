import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarDate as CalendarLeaf, Icon, ListRow } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useToday } from '@/hooks/records/use-today';
import { useVoice } from '@/providers/voice-provider';
import { buildNextVisitPrompt } from '@/services/children/profile-prompt';
import type { CalendarDate } from '@domain/calendar-date';

export function NextVisitRow({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useDateFormat();
  const voice = useVoice();
  const today = useToday();
  return (
    <ListRow
      label={t(date < today ? 'children.profile.visitOverdue' : 'children.profile.nextVisit')}
      description={formatDate(date)}
      picture={
        <CalendarLeaf
          size="small"
          month={formatMonth(date)}
          day={parseISO(date).getDate()}
          label={formatDate(date)}
        />
      }
      trailing={<Icon name="speaker" size={28} />}
      onPress={() => voice.speak(buildNextVisitPrompt(date, today))}
    />
  );
}
