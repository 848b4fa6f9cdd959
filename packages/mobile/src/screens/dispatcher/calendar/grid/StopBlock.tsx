// A block, tinted for a window and outlined for an expected time, with as many of its stops as fit. The tray lists the rest.
import { t } from '@vanward/shared';
import type { KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, PressArea } from '../../../../components/ui';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import type { FilledBlock } from '../layout/blocks';
import { countIdOf } from '../layout/neighbours';
import StopChip from '../StopChip';
import { useFollowed } from '../useFollowed';
import { useRowHeight } from '../useRowHeight';

export interface StopBlockProps {
  block: FilledBlock;
  driverId: string;
  colour: string;
  onArrow: (fromId: string, event: KeyboardEvent) => void;
}

export default function StopBlock({
  block,
  driverId,
  colour,
  onArrow,
}: StopBlockProps) {
  const { colours, dark } = useTheme();
  const { onList } = useCalendar();
  const rowHeight = useRowHeight();
  const { stops, rows, top, bottom, lane, lanes } = block;
  const followed = useFollowed(countIdOf(block));
  const others = stops.length - rows.length;
  const hasWindow = stops.some(stop => stop.span);
  const outline = (
    <View style={[styles.ground, { backgroundColor: colours.card }]}>
      <View
        style={[styles.outline, !dark && styles.faint, { borderColor: colour }]}
      />
    </View>
  );

  return (
    <View
      style={[
        styles.place,
        {
          top,
          height: bottom - top,
          left: `${(100 * lane) / lanes}%`,
          width: `${100 / lanes}%`,
        },
      ]}
    >
      {hasWindow ? (
        <View style={[styles.ground, { backgroundColor: colours.page }]}>
          <View
            style={[
              styles.tint,
              dark && styles.darkTint,
              { backgroundColor: colour },
            ]}
          />
        </View>
      ) : (
        outline
      )}
      {rows
        .filter(row => hasWindow && !row.span)
        .map(row => (
          <View
            key={row.task.id}
            style={[styles.inset, { top: row.top - top, height: row.height }]}
          >
            {outline}
          </View>
        ))}
      {rows.map(({ task, number, ...row }) => (
        <View
          key={task.id}
          onKeyDown={event => onArrow(task.id, event)}
          style={[styles.row, { top: row.top - top }]}
        >
          <StopChip
            task={task}
            number={number}
            colour={colour}
            time={row.time}
            top={row.top}
            height={row.height}
          />
        </View>
      ))}
      {others > 0 && (
        <PressArea
          {...followed}
          onKeyDown={event => onArrow(countIdOf(block), event)}
          onPress={() =>
            onList({ driverId, taskIds: stops.map(({ task }) => task.id) })
          }
          style={[styles.row, styles.more, { height: rowHeight }]}
        >
          <AppText variant="detail" weight={600} numberOfLines={1}>
            {rows.length > 0
              ? t('{count, plural, one {+# more} other {+# more}}', {
                  count: others,
                  context: 'stops',
                })
              : t('{count, plural, one {# stop} other {# stops}}', {
                  count: others,
                })}
          </AppText>
          {!hasWindow && rows.length === 0 && (
            <AppText variant="detail" tone="neutral" numberOfLines={1}>
              {stops[0]?.time?.words}
            </AppText>
          )}
        </PressArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  inset: { position: 'absolute', left: 0, right: 0 },
  row: { position: 'absolute', left: 2, right: 2 },
  ground: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 2,
    right: 2,
    overflow: 'hidden',
    borderRadius: radius.small,
  },
  tint: { flex: 1, opacity: 0.11 },
  darkTint: { opacity: 0.28 },
  outline: { flex: 1, borderWidth: 1, borderRadius: radius.small },
  faint: { opacity: 0.5 },
  more: {
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: space.s,
    borderRadius: radius.small,
  },
});
