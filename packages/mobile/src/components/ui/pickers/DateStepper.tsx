// Steps through days or weeks, and opens a month to jump further.
import { addDays, t } from '@vanward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { nameDay } from '../../../helpers/words/nameDay';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import IconButton from '../controls/IconButton';
import PressArea from '../controls/PressArea';
import { useAnchor } from '../overlays/useAnchor';
import MonthPicker from './MonthPicker';

interface DateStepperProps {
  value: string;
  today: string;
  onChange: (date: string) => void;
  step?: 'day' | 'week';
  /** Replaces the day's name, as for a week's range. */
  title?: string;
  /** Over a map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Any larger, and a day's name would wrap until the raised sheet covered it. */
const GROWTH_OVER_MAP = 1.2;

const steps = () => ({
  day: { days: 1, previous: t('Previous day'), next: t('Next day') },
  week: { days: 7, previous: t('Previous week'), next: t('Next week') },
});

export default function DateStepper({
  value,
  today,
  onChange,
  step = 'day',
  title = nameDay(value, today),
  floating,
  style,
}: DateStepperProps) {
  const { colours } = useTheme();
  const { ref, anchor, open, close } = useAnchor();
  const { days, previous, next } = steps()[step];
  const backgroundColor = floating ? colours.card : colours.inset;

  return (
    <View
      ref={ref}
      style={[
        styles.stepper,
        floating && shadows.floating,
        { backgroundColor },
        style,
      ]}
    >
      <IconButton
        icon={ChevronLeft}
        label={previous}
        onPress={() => onChange(addDays(value, -days))}
      />
      <PressArea
        aria-label={t('{date}. Choose a date', { date: title })}
        aria-haspopup="dialog"
        onPress={open}
        style={styles.date}
      >
        <AppText
          variant="row"
          weight={600}
          centred
          maxFontSizeMultiplier={floating ? GROWTH_OVER_MAP : TIGHT_GROWTH}
        >
          {title}
        </AppText>
      </PressArea>
      <IconButton
        icon={ChevronRight}
        label={next}
        onPress={() => onChange(addDays(value, days))}
      />
      {anchor && (
        <MonthPicker
          anchor={anchor}
          value={value}
          today={today}
          onChange={onChange}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: radius.control,
  },
  date: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minWidth: 128,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
