// The sketch map's lines and dots, over a grid that shows the map moving.
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { MapLine } from '../../types';
import { toPixel, type Camera, type Size } from './camera';
import { dotLook, lineLook } from '../../common/mapMarks';
import type { NativeCrowd } from './useNativeCrowd';

const GRID_POINTS = 48;

interface SketchGroundProps extends Pick<NativeCrowd, 'dots'> {
  camera: Camera;
  size: Size;
  lines?: readonly MapLine[];
}

function gridPath(camera: Camera, { width, height }: Size) {
  const step = GRID_POINTS * 2 ** (Math.log2(camera.scale) % 1);
  const offsets = (origin: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / step) + 1 },
      (_, index) => (origin % step) + index * step
    );
  return [
    ...offsets(camera.x, width).map(x => `M${x} 0V${height}`),
    ...offsets(camera.y, height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

export default function SketchGround({
  camera,
  size,
  lines,
  dots,
}: SketchGroundProps) {
  const { colours } = useTheme();
  return (
    <Svg width={size.width} height={size.height}>
      <Path d={gridPath(camera, size)} stroke={colours.divider} />
      {lines?.map(line => (
        <Polyline
          key={line.id}
          points={line.points
            .map(point => toPixel(camera, point))
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ')}
          fill="none"
          stroke={line.colour}
          strokeWidth={lineLook(line).width}
          strokeDasharray={lineLook(line).dashes}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {dots.map(dot => {
        const { radius, fill, edge, edgeWidth } = dotLook(dot, colours.inset);
        return (
          <Circle
            key={dot.id}
            cx={dot.x}
            cy={dot.y}
            r={radius}
            fill={fill}
            stroke={edge}
            strokeWidth={edgeWidth}
          />
        );
      })}
    </Svg>
  );
}
