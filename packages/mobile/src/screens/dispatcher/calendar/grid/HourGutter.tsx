// The hours, and in a week the days, down the grid's left side.
import { formatAxisTime } from '@vanward/shared';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { useTextScale } from '../../../../theme/textScale';
import { radius, space, TARGET, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { heightAt, hourLines, type Band } from '../layout/bands';
import DayButton from './DayButton';
import { useNowPlace } from './useNowPlace';

interface HourGutterProps {
  bands: readonly Band[];
  /** The height of the drivers' names. */
  top: number;
  /** Follows the grid as it scrolls. */
  lift: Animated.Value;
}

/** Grows with the locale's way of naming an hour: "22:00", "10 p. m.". */
const hoursWidth = () => 18 + 6 * formatAxisTime('22:00').length;
const LABEL_HEIGHT = 16;

export default function HourGutter({ bands, top, lift }: HourGutterProps) {
  const { colours } = useTheme();
  const scale = Math.min(useTextScale(), TIGHT_GROWTH);
  const now = useNowPlace(bands);
  const week = bands.length > 1;
  const borderColor = colours.divider;

  const label = {
    'aria-hidden': true,
    variant: 'caption',
    tabular: true,
    maxFontSizeMultiplier: scale,
  } as const;
  const clearOfNow = (band: Band, minute: number) =>
    !now ||
    Math.abs(band.top + heightAt(band, minute) - now.top) >
      LABEL_HEIGHT * scale;

  return (
    <View
      style={[
        styles.gutter,
        {
          marginTop: top - 1,
          width: (hoursWidth() + (week ? TARGET : 0)) * scale,
          borderColor,
        },
      ]}
    >
      <Animated.View
        style={[styles.sheet, { transform: [{ translateY: lift }] }]}
      >
        {bands.map(band => (
          <View
            key={band.date}
            style={[
              styles.band,
              { height: band.height, borderColor: colours.handle },
            ]}
          >
            {week && <DayButton band={band} lift={lift} scale={scale} />}
            {hourLines(band)
              .filter(minute => clearOfNow(band, minute))
              .map(minute => (
                <AppText
                  key={minute}
                  {...label}
                  weight={500}
                  tone="neutral"
                  style={[styles.hour, { top: heightAt(band, minute) }]}
                >
                  {formatAxisTime(clockTimeAt(minute))}
                </AppText>
              ))}
          </View>
        ))}
        {now && (
          <AppText
            {...label}
            colour={colours.onPrimary}
            style={[
              styles.hour,
              styles.now,
              { top: now.top, backgroundColor: colours.danger },
            ]}
          >
            {formatAxisTime(clockTimeAt(now.minute))}
          </AppText>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { overflow: 'hidden', borderTopWidth: 1 },
  sheet: { position: 'absolute', left: 0, right: 0 },
  band: { borderBottomWidth: 2 },
  hour: { position: 'absolute', right: 6, transform: [{ translateY: '-50%' }] },
  now: { right: 2, paddingHorizontal: space.xs, borderRadius: radius.round },
});
