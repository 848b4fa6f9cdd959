// A step of a planned route that is no task: a reload, the break or the way home.
import {
  formatDuration,
  formatLoad,
  t,
  toMillis,
  type Member,
  type Organisation,
  type PlannedStep,
} from '@vanward/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, ListRow } from '../../../../components/ui';
import { placeName } from '../../../../helpers/depots';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { GUTTER, space } from '../../../../theme/tokens';
import { startTimeOf } from './planWords';

interface PlannedStepRowProps {
  driverId: string;
  step: PlannedStep;
}

function wordsFor(
  { kind, driveS, startAt, endAt, aboard }: PlannedStep,
  driver: Member | undefined,
  firm: Organisation
) {
  const [start, end] = [driver?.startPlace, driver?.endPlace].map(
    place => place && placeName(firm.depots, place)
  );
  if (kind === 'end') {
    const detail = t('After a drive of {duration}', {
      duration: formatDuration(driveS),
    });
    return {
      icon: Flag,
      title: end ? t('Ends at {place}', { place: end }) : t('End of the route'),
      detail,
    };
  }
  const length = formatDuration((toMillis(endAt) - toMillis(startAt)) / 1000);
  if (kind === 'break')
    return { icon: Coffee, title: t('Break'), detail: length };
  const load = formatLoad(aboard, firm);
  return {
    icon: Warehouse,
    title: start ? t('Reload at {place}', { place: start }) : t('Reload'),
    detail: load
      ? t('{duration}, then leaves with {load}', { duration: length, load })
      : length,
  };
}

export default function PlannedStepRow({
  driverId,
  step,
}: PlannedStepRowProps) {
  const firm = useOrganisation();
  const driver = useAppSelector(state => selectMembersById(state)[driverId]);
  const { icon, title, detail } = wordsFor(step, driver, firm);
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
          {startTimeOf(step, firm.timezone)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingHorizontal: GUTTER },
  icon: { minWidth: 32, alignItems: 'center' },
});
