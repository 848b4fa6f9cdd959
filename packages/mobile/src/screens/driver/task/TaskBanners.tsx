// How a stop ended, and whatever of its work has not reached dispatch.
import {
  clockTimeIn,
  isMistake,
  isOpen,
  plural,
  stateLabels,
  type Task,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import { Banner } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectOffline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';
import { isForTask } from '../../../store/outbox/entries';
import {
  selectRefusedWork,
  selectUnsentWork,
} from '../../../store/outbox/outboxSelectors';
import { STATE_TONES } from '../../../theme/stateTones';
import { space } from '../../../theme/tokens';
import RefusedWorkCard from '../unsent/RefusedWorkCard';

interface TaskBannersProps {
  task: Task;
}

function endingOf({ state, failReason, signerName, outcome }: Task) {
  if (outcome?.officeReason)
    return `Dispatch recorded this for you: ${outcome.officeReason}`;
  if (state === 'cancelled') return 'Dispatch no longer needs this stop.';
  if (state === 'failed') return failReason ?? undefined;
  return signerName ? `Signed by ${signerName}` : undefined;
}

export default function TaskBanners({ task }: TaskBannersProps) {
  const { timezone } = useOrganisation();
  const offline = useAppSelector(selectOffline);
  const unsentCount = useAppSelector(selectUnsentWork).filter(
    isForTask(task.id)
  ).length;
  const refused = useAppSelector(selectRefusedWork).filter(isForTask(task.id));
  const ended = !isOpen(task.state);
  if (!ended && !offline && refused.length === 0) return null;

  return (
    <View style={styles.banners}>
      {isMistake(task) && (
        <Banner
          tone="progress"
          message="Completed by mistake"
          detail={task.retriedAsId ? 'A new task takes its place.' : undefined}
        />
      )}
      {ended && !isMistake(task) && (
        <Banner
          tone={STATE_TONES[task.state]}
          message={`${stateLabels()[task.state]} at ${clockTimeIn(task.stateAt, timezone)}`}
          detail={endingOf(task)}
        />
      )}
      <OfflineBanner
        detail={
          unsentCount > 0
            ? plural(unsentCount, {
                one: '1 update saved on this device, to be sent later.',
                other: count =>
                  `${count} updates saved on this device, to be sent later.`,
              })
            : 'Carry on: your work is saved on this device.'
        }
      />
      {refused.map(entry => (
        <RefusedWorkCard key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: space.s } });
