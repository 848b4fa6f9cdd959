// A task's driving time, loading time and distance.
import { formatDistance, formatDuration, type Figures } from '@vanward/shared';
import { StatRow, StatTile } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface TripFiguresProps {
  metrics: Figures;
}

export default function TripFigures({ metrics }: TripFiguresProps) {
  const { distanceUnit } = useOrganisation();

  return (
    <StatRow role="group" aria-label="Figures">
      <StatTile label="Driving" value={formatDuration(metrics.driveSeconds)} />
      <StatTile label="Loading" value={formatDuration(metrics.loadSeconds)} />
      <StatTile
        label="Distance"
        value={formatDistance(metrics.distanceM, distanceUnit)}
      />
    </StatRow>
  );
}
