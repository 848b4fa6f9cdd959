// Shades the part of a driver's day in which they do not work.
import { formatClockTime, t } from '@vanward/shared';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../../components/ui';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { heightAt } from '../layout/bands';
import type { Cell } from '../layout/grid';

interface OffHoursProps {
  cell: Cell;
}

const LABEL_HEIGHT = 24;

export default function OffHours({
  cell: { band, off, hours, blocks },
}: OffHoursProps) {
  const { colours } = useTheme();

  /** Words are left out where they would be cut off, or lie partly under a block. */
  const hasRoomAt = (y: number) =>
    y >= 0 &&
    y + LABEL_HEIGHT <= band.height &&
    blocks.every(({ top, bottom }) => bottom <= y || top >= y + LABEL_HEIGHT);

  const shade = (
    label: string,
    labelY: number,
    height: number,
    place: ViewStyle
  ) => (
    <View
      style={[styles.shade, place, { height, backgroundColor: colours.hover }]}
    >
      {hasRoomAt(labelY) && (
        <AppText
          variant="detail"
          tone="neutral"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  );

  if (off) return shade(t('Day off'), 0, band.height, styles.after);
  if (!hours) return null;
  const start = Math.round(heightAt(band, hours.from));
  const end = Math.round(heightAt(band, hours.to));
  return (
    <>
      {shade(
        t('Starts at {time}', {
          time: formatClockTime(clockTimeAt(hours.from)),
        }),
        start - LABEL_HEIGHT,
        start,
        styles.before
      )}
      {shade(
        t('Ends at {time}', { time: formatClockTime(clockTimeAt(hours.to)) }),
        end,
        band.height - end,
        styles.after
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  before: { top: 0, justifyContent: 'flex-end' },
  after: { bottom: 0 },
  label: { paddingVertical: space.xs, paddingHorizontal: space.s },
});
