// Draws a chart's bars and axes.
import { formatCount } from '@vanward/shared';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { font } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { ChartShape } from './chartShape';

interface BarPlotProps {
  shape: ChartShape;
  width: number;
  zoom: number;
  unit: string;
  /** The day that stands out. */
  chosen: number | null;
}

/** The bars' area, inside the margins that hold the labels. */
export const PLOT = { left: 52, right: 12, top: 8, bottom: 22, height: 140 };
export const CHART_HEIGHT = PLOT.top + PLOT.height + PLOT.bottom;

export default function BarPlot({
  shape,
  width,
  zoom,
  unit,
  chosen,
}: BarPlotProps) {
  const { colours } = useTheme();
  const lettering = { ...font(400), fontSize: 11, fill: colours.secondaryText };

  return (
    <Svg
      width={width * zoom}
      height={CHART_HEIGHT * zoom}
      viewBox={`0 0 ${width} ${CHART_HEIGHT}`}
    >
      <G transform={`translate(${PLOT.left} ${PLOT.top})`}>
        {shape.levels.map(({ value, y }) => (
          <G key={value}>
            <Line
              x1={0}
              x2={width - PLOT.left - PLOT.right}
              y1={y}
              y2={y}
              stroke={colours.divider}
            />
            <Text {...lettering} x={-6} y={y + 4} textAnchor="end">
              {value > 0 && value < 1000
                ? `${value} ${unit}`
                : formatCount(value)}
            </Text>
          </G>
        ))}
        <Path
          d={shape.bars}
          fill={colours.link}
          opacity={chosen === null ? 1 : 0.4}
        />
        {chosen !== null && (
          <Path
            d={shape.barPath(chosen)}
            fill={colours.link}
            stroke={colours.link}
          />
        )}
        {shape.labels.map(({ date, text, x }) => (
          <Text
            key={date}
            {...lettering}
            x={x}
            y={PLOT.height + 17}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </G>
    </Svg>
  );
}
