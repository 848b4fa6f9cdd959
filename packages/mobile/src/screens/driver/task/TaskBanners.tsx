// How a stop ended, and whatever of its work has not reached dispatch.
import {
  describeFailReason,
  formatTime,
  isMistake,
  isOpen,
  t,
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

function whenEnded({ state, stateAt }: Task, zone: string) {
  const time = formatTime(stateAt, zone);
  if (state === 'cancelled') return t('Cancelled at {time}', { time });
  if (state === 'failed') return t('Failed at {time}', { time });
  return t('Completed at {time}', { time });
}

function endingOf({ state, failReason, signerName, outcome }: Task) {
  if (outcome?.officeReason)
    return t('Dispatch recorded this for you: {reason}', {
      reason: outcome.officeReason,
    });
  if (state === 'cancelled') return t('Dispatch no longer needs this stop.');
  if (state === 'failed') return describeFailReason(failReason) || undefined;
  return signerName ? t('Signed by {name}', { name: signerName }) : undefined;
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
          message={t('Completed by mistake')}
          detail={
            task.retriedAsId ? t('A new task takes its place.') : undefined
          }
        />
      )}
      {ended && !isMistake(task) && (
        <Banner
          tone={STATE_TONES[task.state]}
          message={whenEnded(task, timezone)}
          detail={endingOf(task)}
        />
      )}
      <OfflineBanner
        detail={
          unsentCount > 0
            ? t(
                '{count, plural, one {# update saved on this device, to be sent later.} other {# updates saved on this device, to be sent later.}}',
                { count: unsentCount }
              )
            : t('Carry on: your work is saved on this device.')
        }
      />
      {refused.map(entry => (
        <RefusedWorkCard key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: space.s } });
