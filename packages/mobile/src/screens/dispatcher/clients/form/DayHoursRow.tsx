// One weekday's opening hours: closed, or one or two spans.
import { formatWeekday, t, type OpenSpan, type Weekday } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Pill } from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { useTextScale } from '../../../../theme/textScale';
import { CONTROL_HEIGHT, space } from '../../../../theme/tokens';

interface DayHoursRowProps {
  day: Weekday;
  spans: OpenSpan[];
  /** What it starts with when it is opened. */
  model: OpenSpan[];
  onChange: (spans: OpenSpan[]) => void;
}

const DAY_WIDTH = 48;

export default function DayHoursRow({
  day,
  spans,
  model,
  onChange,
}: DayHoursRowProps) {
  const { TimePicker } = useDevice();
  const scale = useTextScale();
  const name = formatWeekday(day, 'longWeekday');
  const labels = [
    {
      start: t('{weekday} opens', { weekday: name }),
      end: t('{weekday} closes', { weekday: name }),
    },
    {
      start: t('{weekday} opens again', { weekday: name }),
      end: t('{weekday} closes again', { weekday: name }),
    },
  ];

  const renderSpan = (span: OpenSpan, index: number) => (
    <View key={index} style={styles.span}>
      {(['start', 'end'] as const).map(end => (
        <View key={end} style={styles.time}>
          <TimePicker
            accessibilityLabel={labels[index]![end]}
            value={span[end] || null}
            onChange={time =>
              onChange(
                spans.map((each, at) =>
                  at === index ? { ...each, [end]: time ?? '' } : each
                )
              )
            }
          />
        </View>
      ))}
      {spans.length > 1 ? (
        <IconButton
          icon={X}
          label={t('Remove span {number} of {weekday}', {
            number: index + 1,
            weekday: name,
          })}
          onPress={() => onChange(spans.filter((_, at) => at !== index))}
        />
      ) : (
        <IconButton
          icon={Plus}
          label={t('Add a second span to {weekday}', { weekday: name })}
          onPress={() => onChange([span, { start: '', end: '' }])}
        />
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={[styles.day, { width: DAY_WIDTH * scale }]}>
        <Pill
          even
          label={formatWeekday(day)}
          selected={spans.length > 0}
          onPress={() => onChange(spans.length > 0 ? [] : model)}
        />
      </View>
      <View style={[styles.spans, { flexBasis: 240 * scale }]}>
        {spans.length > 0 ? (
          spans.map(renderSpan)
        ) : (
          <AppText tone="neutral">
            {t('Closed', { context: 'opening hours' })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  day: {
    minHeight: CONTROL_HEIGHT,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  spans: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 6 },
  span: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { flex: 1, minWidth: 0 },
});
