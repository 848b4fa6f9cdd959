// Confirms the stop just completed and leads back to it for a photo, until the driver sets off again.
import { isActive, isDelivered, MINUTE_MS, t, toMillis } from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useNow } from '../../../../hooks/useNow';
import { selectMyTasks } from '../../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../../store/hooks';
import BannerRow from './BannerRow';

interface CompletedBannerProps {
  onOpen: (taskId: string) => void;
}

const STILL_THERE_MS = 2 * MINUTE_MS;

export default function CompletedBanner({ onOpen }: CompletedBannerProps) {
  const now = useNow();
  const tasks = useAppSelector(selectMyTasks);
  const [latest] = tasks
    .filter(
      task => isDelivered(task) && now - toMillis(task.stateAt) < STILL_THERE_MS
    )
    .sort((a, b) => toMillis(b.stateAt) - toMillis(a.stateAt));
  if (!latest || tasks.some(({ state }) => isActive(state))) return null;
  return (
    <BannerRow
      icon={CircleCheck}
      tone="success"
      message={
        latest.photoRequired ? t('Completed') : t('Completed. Add a photo?')
      }
      detail={latest.title}
      onPress={() => onOpen(latest.id)}
    />
  );
}
