// On which days the ready rows will land, and what has been imported so far, with its Undo.
import { t } from '@vanward/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Banner } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { daysWords } from '../importWords';
import { countByDay } from '../session/rowStanding';
import type { Review } from '../session/useImport';
import { useUndoImport } from '../session/useUndoImport';

interface DayCountsProps {
  review: Review;
}

export default function DayCounts({
  review: { groups, summary, readAfresh },
}: DayCountsProps) {
  const today = useToday();
  const undo = useUndoImport(readAfresh);
  return (
    <>
      {summary && (
        <Banner
          tone="success"
          message={t('Imported')}
          detail={daysWords(summary.days, today)}
          action={{ label: t('Undo'), onPress: () => undo(summary) }}
        />
      )}
      {groups.ready.length > 0 && (
        <Banner
          icon={CalendarDays}
          message={t('Ready to import')}
          detail={daysWords(countByDay(groups.ready), today)}
        />
      )}
    </>
  );
}
