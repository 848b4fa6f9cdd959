// One driver's hours on one date, in the team's week.
import {
  driverOn,
  formatClockTime,
  formatDate,
  t,
  type Member,
} from '@vanward/shared';
import { StyleSheet } from 'react-native';
import { AppText, PressArea } from '../../../../components/ui';
import type { Tone } from '../../../../theme/themes';
import { radius, space, TARGET, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { describeHours } from '../profile/profileWords';
import type { WeekLayout } from './WeekRow';

interface DayCellProps {
  driver: Member;
  date: string;
  openTaskCount: number;
  layout: WeekLayout;
  onPress: () => void;
}

type DriverOnDate = ReturnType<typeof driverOn>;

function toneOf(
  { off, days }: DriverOnDate,
  date: string,
  hasWork: boolean
): Tone | undefined {
  if (off && hasWork) return 'trouble';
  if (date in days) return off ? 'progress' : 'info';
  return off ? 'neutral' : undefined;
}

/** Plain spaces let "AM" take a line of its own in a narrow cell. */
const shortHours = ({ workHours }: DriverOnDate) =>
  workHours
    ? [workHours.start, workHours.end]
        .map(time => formatClockTime(time).replace(/\s/, ' '))
        .join('\n')
    : t('On', { context: 'working that day' });

export default function DayCell({
  driver,
  date,
  openTaskCount,
  layout,
  onPress,
}: DayCellProps) {
  const { colours, tones } = useTheme();
  const roomy = layout === 'beside';
  const day = driverOn(driver, date);
  const tone = toneOf(day, date, openTaskCount > 0);
  const isException = date in driver.days;
  const hours = day.off ? t('Off', { context: 'day off' }) : describeHours(day);
  const notes = [
    openTaskCount > 0 &&
      t('{count, plural, one {# task} other {# tasks}}', {
        count: openTaskCount,
      }),
    isException && t('Changed'),
  ].filter(Boolean);
  return (
    <PressArea
      aria-label={[driver.name, formatDate(date), hours, ...notes].join(', ')}
      fill={tone ? tones[tone].tint : colours.card}
      onPress={onPress}
      style={[
        styles.cell,
        layout === 'wrapped' ? styles.wrapped : styles.inLine,
        roomy && styles.roomy,
        {
          borderColor: tone && isException ? tones[tone].text : colours.divider,
        },
      ]}
    >
      {layout === 'wrapped' && (
        <AppText
          variant="detail"
          tone={tone ?? 'neutral'}
          centred
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {formatDate(date, 'weekdayAndDay')}
        </AppText>
      )}
      <AppText
        variant={roomy ? 'label' : 'caption'}
        tone={tone ?? (day.workHours ? undefined : 'neutral')}
        tabular
        centred
        maxFontSizeMultiplier={TIGHT_GROWTH}
      >
        {roomy || day.off ? hours : shortHours(day)}
      </AppText>
      {roomy && notes.length > 0 && (
        <AppText
          variant="detail"
          tone={tone ?? 'neutral'}
          centred
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {notes.join(' · ')}
        </AppText>
      )}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    minHeight: TARGET,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.small,
  },
  inLine: { flex: 1 },
  wrapped: { width: '32.5%' },
  roomy: { minHeight: 52 },
});
