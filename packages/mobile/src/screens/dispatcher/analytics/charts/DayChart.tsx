// A value for each day. Mouse, finger, keys and screen readers all pick a day, to read it or open its tasks.
import { formatDate, t } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText, Button } from '../../../../components/ui';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { clamp } from '../../../../helpers/clamp';
import { useTextScale } from '../../../../theme/textScale';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { formatRange } from '../filter/ranges';
import ChartPlot, { CHART_HEIGHT, PLOT } from './ChartPlot';
import { chartShape, type DayValue } from './chartShape';

interface DayChartProps {
  label: string;
  unit: string;
  days: readonly DayValue[];
  /** In place of bars. */
  line?: boolean;
  onOpen: (range: { from: string; to: string }) => void;
}

const TIP_WIDTH = 124;
const WIDE_TIP_WIDTH = 180;
const READER_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'activate' },
];

const nameDays = (range: { from: string; to: string }) =>
  range.from === range.to
    ? formatDate(range.to, 'mediumWithYear')
    : formatRange(range);

export default function DayChart({
  label,
  unit,
  days,
  line = false,
  onOpen,
}: DayChartProps) {
  const { colours } = useTheme();
  // The whole drawing grows with its lettering.
  const zoom = Math.min(useTextScale(), TIGHT_GROWTH);
  const [laidWidth, setWidth] = useState(0);
  const width = laidWidth / zoom;
  const [picked, setPicked] = useState<number | null>(null);
  // A finger cannot hover, so its touch only picks a day, which a button then opens.
  const [touched, setTouched] = useState(false);
  const plotWidth = Math.max(1, width - PLOT.left - PLOT.right);
  const shape = useMemo(
    () => chartShape(days, plotWidth, PLOT.height, line),
    [days, line, plotWidth]
  );

  const index = clamp(picked ?? days.length, 0, days.length - 1);
  const day = days[index];
  const range = day && { from: day.from ?? day.date, to: day.date };
  const several = range?.from !== range?.to;
  const dayName = range ? nameDays(range) : '';
  const tipWidth = several ? WIDE_TIP_WIDTH : TIP_WIDTH;
  const open = () => range && day.value !== null && onOpen(range);

  const pickAt = (x: number) =>
    setPicked(Math.floor(((x / zoom - PLOT.left) / plotWidth) * days.length));
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    pickAt(nativeEvent.locationX);

  const chart = (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={days.length}
      aria-valuenow={index + 1}
      aria-valuetext={`${dayName}: ${day?.value === null ? t('nothing measured') : day?.text}`}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'activate'
          ? open()
          : setPicked(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={({ key }) =>
        key === 'Enter' ? open() : setPicked(index + (SIDEWAYS_STEPS[key] ?? 0))
      }
      onBlur={() => !touched && setPicked(null)}
      onTouchStart={() => setTouched(true)}
      onPointerUp={({ nativeEvent: { pointerType, button } }) =>
        pointerType === 'mouse' && button === 0 && open()
      }
      onPointerMove={({ nativeEvent }) => pickAt(nativeEvent.offsetX)}
      onPointerLeave={({ nativeEvent }) =>
        nativeEvent.pointerType === 'mouse' && setPicked(null)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { height: CHART_HEIGHT * zoom }]}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <ChartPlot
            shape={shape}
            width={width}
            zoom={zoom}
            unit={unit}
            line={line}
            chosen={picked === null ? null : index}
          />
        )}
        {picked !== null && (
          <View
            style={[
              styles.tip,
              {
                minWidth: tipWidth * zoom,
                bottom: (CHART_HEIGHT - PLOT.top) * zoom,
                left:
                  zoom *
                  clamp(
                    PLOT.left + shape.centreOf(index) - tipWidth / 2,
                    0,
                    width - tipWidth
                  ),
                backgroundColor: colours.card,
                borderColor: colours.divider,
              },
            ]}
          >
            <AppText
              variant="row"
              weight={600}
              tabular
              centred
              maxFontSizeMultiplier={TIGHT_GROWTH}
            >
              {day?.text}
            </AppText>
            <AppText
              variant="detail"
              tone="neutral"
              centred
              maxFontSizeMultiplier={TIGHT_GROWTH}
            >
              {dayName}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );

  return (
    <View style={styles.foot}>
      {chart}
      {touched && picked !== null && (
        <Button
          variant="plain"
          label={t('Show the tasks of {dates}', { dates: dayName })}
          disabled={day?.value === null}
          onPress={open}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 'auto' },
  chart: { borderRadius: radius.small, cursor: 'pointer' },
  drawing: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  tip: {
    ...shadows.floating,
    position: 'absolute',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
