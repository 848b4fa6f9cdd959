// The picture beside the sign-in form: a route through a town, stop by stop.
import { t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { AppText } from '../../components/ui';
import { lightTheme } from '../../theme/themes';
import { font, radius, space, TIGHT_GROWTH } from '../../theme/tokens';

const { primary: blue, onPrimary: white } = lightTheme.colours;

const BLOCK = 100;
const BLOCKS = Array.from({ length: 144 }, (_, index) => ({
  x: ((index % 12) - 2) * BLOCK,
  y: (Math.floor(index / 12) - 2) * BLOCK,
  opacity: 0.03 + ((index * 7) % 5) * 0.012,
}));
const TILT = -14;
const ROUTE =
  'M200 400V580q0 20 20 20H380q20 0 20-20V520q0-20 20-20h60q20 0 20 20V600';
const STILL_TO_DRIVE = 'M500 600v80q0 20 20 20h60q20 0 20-20V400';
const STOPS = [
  { x: 200, y: 400, done: true },
  { x: 290, y: 600, done: true },
  { x: 450, y: 500, done: true },
  { x: 600, y: 630, done: false },
  { x: 600, y: 400, done: false },
];

export default function RouteArtwork() {
  return (
    <View style={styles.panel}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 860 860"
          preserveAspectRatio="xMidYMid slice"
        >
          <G transform={`rotate(${TILT} 430 430)`}>
            {BLOCKS.map(({ x, y, opacity }) => (
              <Rect
                key={`${x} ${y}`}
                x={x + 9}
                y={y + 9}
                width={BLOCK - 18}
                height={BLOCK - 18}
                rx={12}
                fill={white}
                opacity={opacity}
              />
            ))}
            <G fill="none" stroke={white} strokeWidth={8} strokeLinecap="round">
              <Path d={ROUTE} />
              <Path d={STILL_TO_DRIVE} strokeDasharray="0.1 17" />
            </G>
            <Circle cx={500} cy={600} r={34} fill={white} opacity={0.2} />
            <Circle
              cx={500}
              cy={600}
              r={11}
              fill={blue}
              stroke={white}
              strokeWidth={7}
            />
            {STOPS.map(({ x, y, done }, index) => (
              <G
                key={index}
                transform={`translate(${x} ${y}) rotate(${-TILT})`}
              >
                <Circle
                  r={21}
                  fill={done ? white : blue}
                  stroke={white}
                  strokeWidth={4}
                />
                {done ? (
                  <Path
                    d="M-9 0l6 7 12-13"
                    fill="none"
                    stroke={blue}
                    strokeWidth={4}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                ) : (
                  <Text
                    {...font(700)}
                    y={7}
                    fontSize={20}
                    textAnchor="middle"
                    fill={white}
                  >
                    {index + 1}
                  </Text>
                )}
              </G>
            ))}
          </G>
        </Svg>
      </View>
      <AppText
        variant="display"
        allowFontScaling={false}
        colour={white}
        style={styles.slogan}
      >
        {t('Every stop, in the\nright order.')}
      </AppText>
      <AppText
        variant="lead"
        maxFontSizeMultiplier={TIGHT_GROWTH}
        colour={white}
      >
        {t('Plan the day, watch it happen and keep the proof.')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1.15,
    gap: space.m,
    margin: space.l,
    padding: 56,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: blue,
  },
  slogan: { fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
});
