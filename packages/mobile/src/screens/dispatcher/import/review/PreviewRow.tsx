// One row of the spreadsheet as the task that it would become, with its problems by column.
import { formatDate, formatWindow, type ImportRow } from '@vanward/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  PressArea,
  SplitLine,
} from '../../../../components/ui';
import { TYPE_LABELS } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { standingOf } from '../session/rowStanding';
import { STANDING_LABELS, STANDING_TONES } from './standingLooks';

interface PreviewRowProps {
  row: ImportRow;
  /** Tab stops at the first row alone, and arrows lead to the rest. */
  first: boolean;
  onHover: (row: number | null) => void;
  onOpen: (row: number) => void;
}

const ACTION_LABELS = {
  create: 'New',
  update: 'Update',
  unchanged: 'Imported',
  skip: 'Left alone',
};

function factsOf({ task, cells }: ImportRow, timezone: string) {
  const {
    date,
    type,
    reference,
    load,
    windowStart = null,
    windowEnd = null,
  } = task;
  return [
    type && type !== 'delivery' && TYPE_LABELS[type],
    date && formatDate(date),
    formatWindow({ windowStart, windowEnd }, timezone),
    load && `Load ${load}`,
    task.driverId && cells.driver,
    reference,
  ]
    .filter(Boolean)
    .join(' · ');
}

export default memo(function PreviewRow({
  row,
  first,
  onHover,
  onOpen,
}: PreviewRowProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const standing = standingOf(row);
  const skipped = row.action === 'skip';
  const lines = [
    row.task.address,
    skipped
      ? 'Its task is already under way or closed.'
      : factsOf(row, timezone),
  ];
  return (
    <PressArea
      tabIndex={first ? 0 : -1}
      dataSet={{ sheetRow: true }}
      fill={colours.page}
      onPress={() => onOpen(row.row)}
      onHoverIn={() => onHover(row.row)}
      onHoverOut={() => onHover(null)}
      style={[styles.row, { borderColor: colours.divider }]}
    >
      <View style={styles.number}>
        <AppText variant="caption" tone="neutral" weight={400}>
          Row
        </AppText>
        <AppText variant="row" tabular>
          {row.row}
        </AppText>
      </View>
      <View style={styles.words}>
        <SplitLine>
          <AppText variant="row" numberOfLines={2}>
            {row.task.title}
          </AppText>
          <Badge
            label={
              standing === 'held'
                ? STANDING_LABELS.held
                : ACTION_LABELS[row.action]
            }
            tone={skipped ? 'neutral' : STANDING_TONES[standing]}
          />
        </SplitLine>
        {lines.filter(Boolean).map(line => (
          <AppText key={line} variant="detail" tone="neutral" numberOfLines={2}>
            {line}
          </AppText>
        ))}
        {row.problems.map(({ column, message }, index) => (
          <AppText key={index} variant="detail" tone="progress">
            <AppText variant="detail" tone="progress" weight={600}>
              {column}:{' '}
            </AppText>
            {message}
          </AppText>
        ))}
      </View>
    </PressArea>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  number: { minWidth: 36, paddingTop: 3 },
  words: { flex: 1, gap: 2 },
});
