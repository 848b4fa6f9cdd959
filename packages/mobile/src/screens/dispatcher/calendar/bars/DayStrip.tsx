// The days around the one shown: press one to go there, or drop a task on it.
import { addDays, formatDate } from '@vanward/shared';
import { AppText } from '../../../../components/ui';
import StripOfDays, { STRIP_GROWTH } from './StripOfDays';

interface DayStripProps {
  date: string;
  onDateChange: (date: string) => void;
}

/** Work is put off more often than it is brought forward. */
const DAYS_ON = [-1, 0, 1, 2, 3, 4, 5];

export default function DayStrip({ date, onDateChange }: DayStripProps) {
  const days = DAYS_ON.map(step => {
    const day = addDays(date, step);
    const shown = step === 0;
    const content = (
      <>
        <AppText
          variant="caption"
          tone={shown ? 'info' : 'neutral'}
          maxFontSizeMultiplier={STRIP_GROWTH}
        >
          {formatDate(day, 'weekday')}
        </AppText>
        <AppText
          variant="row"
          weight={600}
          tone={shown ? 'info' : undefined}
          tabular
          maxFontSizeMultiplier={STRIP_GROWTH}
        >
          {formatDate(day, 'day')}
        </AppText>
      </>
    );
    return { date: day, label: formatDate(day), shown, content };
  });
  return <StripOfDays days={days} onPress={onDateChange} />;
}
