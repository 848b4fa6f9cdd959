// Whether a visit's driver came within the window that held then.
import { formatDuration, toMillis, type Visit } from '@vanward/shared';
import { Badge } from '../../../../components/ui';

interface PunctualityBadgeProps {
  visit: Visit;
}

export default function PunctualityBadge({ visit }: PunctualityBadgeProps) {
  const { onTime, arrivedAt, windowEnd } = visit;
  if (onTime === null || !arrivedAt || !windowEnd) return null;
  if (onTime) return <Badge tone="success" label="On time" />;
  const lateS = Math.ceil((toMillis(arrivedAt) - toMillis(windowEnd)) / 1000);
  return <Badge tone="trouble" label={`${formatDuration(lateS)} late`} />;
}
