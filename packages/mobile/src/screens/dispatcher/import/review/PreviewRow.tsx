// One row of the spreadsheet as the task that it would become, with its changes and its problems.
import {
  formatLoad,
  formatTime,
  formatWindow,
  labelled,
  t,
  type ImportRow,
  type Organisation,
} from '@vanward/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  PressArea,
  SplitLine,
} from '../../../../components/ui';
import { formatDay } from '../../../../helpers/words/formatDay';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { rowKey, type ReviewRow } from '../session/rowStanding';
import ChangeLine from './ChangeLine';
import { standingLabels, STANDING_TONES } from './standingLooks';

interface PreviewRowProps {
  row: ReviewRow;
  /** Tab stops at the first row alone, and arrows lead to the rest. */
  first: boolean;
  onHover: (key: string | null) => void;
  onOpen: (key: string) => void;
}

const actionLabels = () => ({
  create: t('New', { context: 'task' }),
  update: t('Update'),
  unchanged: t('No change'),
  skip: t('Left alone'),
});

function kindOf({ task: { type }, otherHalfId }: ImportRow) {
  if (otherHalfId)
    return type === 'pickup' ? t('Linked pickup') : t('Linked drop');
  return type && type !== 'delivery' && typeLabels()[type];
}

function factsOf(row: ImportRow, firm: Organisation, today: string) {
  const { task, cells, assumed } = row;
  const {
    date,
    reference,
    readyAt,
    load = 0,
    weight = 0,
    windowEnd = null,
  } = task;
  const goods = formatLoad({ load, weight }, firm);
  return [
    kindOf(row),
    task.priority === 'urgent' && t('Urgent'),
    date && formatDay(date, today),
    formatWindow({ ...task, windowEnd }, firm.timezone),
    readyAt &&
      t('Ready from {time}', { time: formatTime(readyAt, firm.timezone) }),
    goods && t('Load {amount}', { amount: goods, context: 'noun' }),
    task.skills?.join(', '),
    task.driverId && !assumed.includes('driverId') && cells.driver,
    reference && t('Ref. {reference}', { reference }),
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
  const organisation = useOrganisation();
  const today = useToday();
  const { standing, task } = row;
  const lines = [
    row.task.address,
    row.action === 'skip' && task.date
      ? t('Its task of {date} is already under way or closed.', {
          date: formatDay(task.date, today),
        })
      : factsOf(row, organisation, today),
  ];
  return (
    <PressArea
      tabIndex={first ? 0 : -1}
      dataSet={{ sheetRow: true }}
      fill={colours.page}
      onPress={() => onOpen(rowKey(row))}
      onHoverIn={() => onHover(rowKey(row))}
      onHoverOut={() => onHover(null)}
      style={[styles.row, { borderColor: colours.divider }]}
    >
      <View style={styles.number}>
        <AppText variant="caption" tone="neutral" weight={400}>
          {t('Row')}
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
              standing === 'held' || standing === 'imported'
                ? standingLabels()[standing]
                : actionLabels()[row.action]
            }
            tone={STANDING_TONES[standing]}
          />
        </SplitLine>
        {lines.filter(Boolean).map(line => (
          <AppText key={line} variant="detail" tone="neutral" numberOfLines={2}>
            {line}
          </AppText>
        ))}
        {row.changes.map(change => (
          <ChangeLine key={change.field} change={change} />
        ))}
        {row.problems.map(({ column, message }, index) => (
          <AppText key={index} variant="detail" tone="progress">
            <AppText variant="detail" tone="progress" weight={600}>
              {labelled(column)}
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
