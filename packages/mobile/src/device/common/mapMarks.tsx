// How pins, drivers, depots and lines look on every map.
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { font } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { MapDriver, MapLine, MapPin } from '../types';

/** Fixed, because Android clips a marker that changes size. A pin's tip is at the bottom centre. */
export const MARK_SIZE = 48;

const PIN_OUTLINE = 'M24 47 L17.5 38.4 A14 14 0 1 1 30.5 38.4 Z';
const VAN_BODY =
  'M14.5 19 q0 -1.5 1.5 -1.5 h13 l4.5 5.5 v5.5 h-19 Z M26 19.3 v3.7 h5.2 l-3 -3.7 Z';
const ENLARGED = 'translate(24 47) scale(1.25) translate(-24 -47)';
const SIGNS = {
  done: 'M18 26.5 l4 4 l8 -9',
  failed: 'M19.5 21.5 l9 9 m0 -9 l-9 9',
};

export const tipAt = ({ x, y }: { x: number; y: number }) => ({
  left: x - MARK_SIZE / 2,
  top: y - MARK_SIZE,
});

export const lineLook = ({ kind, estimated }: MapLine) => ({
  width: kind === 'route' ? 4 : 2,
  dashes: estimated ? [8, 8] : undefined,
});

/** A stop that is on no route is a ring, as it is in the list. */
export function dotLook({ colour, look, label }: MapPin, halo: string) {
  const radius = look === 'done' ? 3 : 5;
  return label
    ? { radius, fill: colour, edge: halo, edgeWidth: 1.25 }
    : { radius, fill: halo, edge: colour, edgeWidth: 3 };
}

interface PinMarkProps extends Pick<MapPin, 'colour' | 'look'> {
  label?: string;
  selected?: boolean;
  /** How many more stops share its address. */
  others?: number;
}

export function PinMark({
  colour,
  look,
  label,
  selected,
  others,
}: PinMarkProps) {
  const { colours, tones } = useTheme();
  const sign = look === 'done' || look === 'failed' ? SIGNS[look] : null;
  const text = look === 'doubtful' ? `${label ?? ''}?` : label;
  const [fill, ink] =
    look === 'failed'
      ? [tones.trouble.text, tones.trouble.tint]
      : [colour, colours.onPrimary];

  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE}>
      <G
        transform={selected ? ENLARGED : undefined}
        opacity={look === 'done' && !selected ? 0.6 : 1}
      >
        <Path
          d={PIN_OUTLINE}
          fill={fill}
          stroke={colours.onPrimary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {sign && (
          <Path
            d={sign}
            fill="none"
            stroke={ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {!sign &&
          (text ? (
            <MarkLabel text={text} baseline={30.5} />
          ) : (
            <Circle cx={24} cy={26} r={4} fill={ink} />
          ))}
      </G>
      {!!others && <OthersBadge text={`+${others}`} />}
    </Svg>
  );
}

function OthersBadge({ text }: { text: string }) {
  const { colours } = useTheme();
  const width = 6 + 7 * text.length;
  return (
    <>
      <Rect
        x={MARK_SIZE - width}
        y={3}
        width={width}
        height={15}
        rx={7.5}
        fill={colours.text}
      />
      <Text
        x={MARK_SIZE - width / 2}
        y={14.5}
        textAnchor="middle"
        fill={colours.card}
        {...font(600)}
        fontSize={11}
      >
        {text}
      </Text>
    </>
  );
}

export function DriverMark({
  colour,
  initials,
  stale,
  small,
}: MapDriver & { small?: boolean }) {
  const { colours } = useTheme();
  const side = small ? 14 : 30;
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} opacity={stale ? 0.6 : 1}>
      {!stale && !small && (
        <Rect
          x={2}
          y={2}
          width={44}
          height={44}
          rx={15}
          fill={colour}
          opacity={0.25}
        />
      )}
      <Rect
        x={(MARK_SIZE - side) / 2}
        y={(MARK_SIZE - side) / 2}
        width={side}
        height={side}
        rx={0.3 * side}
        fill={colour}
        stroke={colours.onPrimary}
        strokeWidth={2}
        strokeDasharray={stale ? [3, 3] : undefined}
      />
      {!small &&
        (initials ? (
          <MarkLabel text={initials} baseline={28.5} />
        ) : (
          <VanSign ground={colour} />
        ))}
    </Svg>
  );
}

function VanSign({ ground }: { ground: string }) {
  const { colours } = useTheme();
  return (
    <G fill={colours.onPrimary}>
      <Path d={VAN_BODY} fillRule="evenodd" />
      {[19, 29].map(x => (
        <Circle key={x} cx={x} cy={28.5} r={2.6} stroke={ground} />
      ))}
    </G>
  );
}

export function DepotMark() {
  const { colours } = useTheme();
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE}>
      <Path
        d="M11 20 L24 11 L37 20 V36 H11 Z"
        fill={colours.text}
        stroke={colours.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M18 23.5 h12 m-12 4 h12 m-12 4 h12"
        stroke={colours.card}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface MarkLabelProps {
  text: string;
  baseline: number;
}

function MarkLabel({ text, baseline }: MarkLabelProps) {
  const { colours } = useTheme();
  return (
    <Text
      x={MARK_SIZE / 2}
      y={baseline}
      textAnchor="middle"
      fill={colours.onPrimary}
      {...font(600)}
      fontSize={text.length > 2 ? 11 : 13}
    >
      {text}
    </Text>
  );
}
