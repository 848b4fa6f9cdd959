// A bar for each day. Mouse, finger, arrow keys and screen readers all pick a day to read its value.
import { formatDate } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../../components/ui';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { clamp } from '../../../../helpers/clamp';
import { useTextScale } from '../../../../theme/textScale';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import BarPlot, { CHART_HEIGHT, PLOT } from './BarPlot';
import { chartShape, type DayValue } from './chartShape';

interface DayChartProps {
  label: string;
  unit: string;
  days: readonly DayValue[];
}

const TIP_WIDTH = 124;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export default function DayChart({ label, unit, days }: DayChartProps) {
  const { colours } = useTheme();
  // The whole drawing grows with its lettering.
  const zoom = Math.min(useTextScale(), TIGHT_GROWTH);
  const [laidWidth, setWidth] = useState(0);
  const width = laidWidth / zoom;
  const [picked, setPicked] = useState<number | null>(null);
  const plotWidth = Math.max(1, width - PLOT.left - PLOT.right);
  const shape = useMemo(
    () => chartShape(days, plotWidth, PLOT.height),
    [days, plotWidth]
  );

  const index = clamp(picked ?? days.length, 0, days.length - 1);
  const day = days[index];
  const dayName = day && formatDate(day.date, 'ccc d LLL yyyy');

  const pickAt = (x: number) =>
    setPicked(Math.floor(((x / zoom - PLOT.left) / plotWidth) * days.length));
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    pickAt(nativeEvent.locationX);

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={days.length}
      aria-valuenow={index + 1}
      aria-valuetext={`${dayName}: ${day?.value === null ? 'nothing measured' : day?.text}`}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setPicked(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={({ key }) => setPicked(index + (SIDEWAYS_STEPS[key] ?? 0))}
      onBlur={() => setPicked(null)}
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
          <BarPlot
            shape={shape}
            width={width}
            zoom={zoom}
            unit={unit}
            chosen={picked === null ? null : index}
          />
        )}
        {picked !== null && (
          <View
            style={[
              styles.tip,
              {
                minWidth: TIP_WIDTH * zoom,
                bottom: (CHART_HEIGHT - PLOT.top) * zoom,
                left:
                  zoom *
                  clamp(
                    PLOT.left + shape.centreOf(index) - TIP_WIDTH / 2,
                    0,
                    width - TIP_WIDTH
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
}

const styles = StyleSheet.create({
  chart: { borderRadius: radius.small },
  drawing: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  tip: {
    ...shadows.floating,
    position: 'absolute',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
