// Draws a chart's axes, and its bars or line.
import { formatCount } from '@vanward/shared';
import Svg, { Circle, G, Line, Path, Polyline, Text } from 'react-native-svg';
import { font } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { formatShare } from '../figureWords';
import type { ChartShape } from './chartShape';

interface ChartPlotProps {
  shape: ChartShape;
  width: number;
  zoom: number;
  unit: string;
  line: boolean;
  /** The day that stands out. */
  chosen: number | null;
}

/** The bars' area, inside the margins that hold the labels. */
export const PLOT = { left: 52, right: 12, top: 8, bottom: 22, height: 140 };
export const CHART_HEIGHT = PLOT.top + PLOT.height + PLOT.bottom;

/** More dots than this would run together. */
const MOST_DOTS = 31;

export default function ChartPlot({
  shape,
  width,
  zoom,
  unit,
  line,
  chosen,
}: ChartPlotProps) {
  const { colours } = useTheme();
  const lettering = { ...font(400), fontSize: 11, fill: colours.secondaryText };

  const renderBars = () => (
    <>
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
    </>
  );
  const renderDots = (points: ChartShape['points'], radius: number) =>
    points.map(({ x, y }) => (
      <Circle key={x} cx={x} cy={y} r={radius} fill={colours.link} />
    ));
  const renderLine = () => (
    <>
      <Polyline
        points={shape.points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colours.link}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {shape.points.length <= MOST_DOTS && renderDots(shape.points, 2.5)}
      {chosen !== null && renderDots(shape.pointAt(chosen), 5)}
    </>
  );
  const withUnit = (value: number) =>
    unit === '%' ? formatShare(value) : `${formatCount(value)} ${unit}`;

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
              {value > 0 && value < 1000 ? withUnit(value) : formatCount(value)}
            </Text>
          </G>
        ))}
        {line ? renderLine() : renderBars()}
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
