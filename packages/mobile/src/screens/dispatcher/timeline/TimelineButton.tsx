// Floats over a phone's map, and puts the timeline in the list's place.
import { t } from '@vanward/shared';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import { IconButton } from '../../../components/ui';
import { useWide } from '../../../hooks/useWide';

export default function TimelineButton({ onPress }: { onPress: () => void }) {
  if (useWide()) return null;
  return (
    <IconButton
      variant="floating"
      icon={ChartGantt}
      label={t('Show the timeline')}
      onPress={onPress}
    />
  );
}
