// A step of a planned route that is no task: a reload, the break or the way home.
import {
  clockTimeIn,
  formatDuration,
  toMillis,
  type PlannedStep,
} from '@vanward/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { GUTTER, space } from '../../../../theme/tokens';
import { describeLoad } from './planWords';

interface PlannedStepRowProps {
  step: PlannedStep;
}

export default function PlannedStepRow({ step }: PlannedStepRowProps) {
  const firm = useOrganisation();
  const { kind, driveS, startAt, endAt, aboard } = step;
  if (kind === 'task') return null;
  const length = formatDuration((toMillis(endAt) - toMillis(startAt)) / 1000);
  const load = describeLoad(aboard, firm);
  const { icon, title, detail } = {
    reload: {
      icon: Warehouse,
      title: 'Reload',
      detail: load ? `${length}, then leaves with ${load}` : length,
    },
    break: { icon: Coffee, title: 'Break', detail: length },
    end: {
      icon: Flag,
      title: 'End of the route',
      detail: `After a drive of ${formatDuration(driveS)}`,
    },
  }[kind];
  return (
    <ListRow
      title={title}
      detail={detail}
      tone="neutral"
      style={styles.row}
      leading={
        <View style={styles.icon}>
          <AppIcon icon={icon} size={18} tone="neutral" />
        </View>
      }
      aside={
        <AppText variant="row" tone="neutral" tabular>
          {clockTimeIn(startAt, firm.timezone)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingHorizontal: GUTTER },
  icon: { minWidth: 32, alignItems: 'center' },
});
