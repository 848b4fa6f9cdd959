// A task's driving time, loading time and distance.
import {
  formatDistance,
  formatDuration,
  t,
  type Figures,
} from '@vanward/shared';
import { StatRow, StatTile } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface TripFiguresProps {
  metrics: Figures;
}

export default function TripFigures({ metrics }: TripFiguresProps) {
  const { distanceUnit } = useOrganisation();

  return (
    <StatRow role="group" aria-label={t('Figures')}>
      <StatTile
        label={t('Driving')}
        value={formatDuration(metrics.driveSeconds)}
      />
      <StatTile
        label={t('Loading', { context: 'time spent on goods' })}
        value={formatDuration(metrics.loadSeconds)}
      />
      <StatTile
        label={t('Distance')}
        value={formatDistance(metrics.distanceM, distanceUnit)}
      />
    </StatRow>
  );
}
