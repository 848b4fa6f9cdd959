// Whether a visit's driver came within the window that held then.
import {
  formatDuration,
  secondsLate,
  t,
  toMillis,
  type Visit,
} from '@vanward/shared';
import { Badge } from '../../../../components/ui';

interface PunctualityBadgeProps {
  visit: Visit;
}

export default function PunctualityBadge({ visit }: PunctualityBadgeProps) {
  const { onTime, arrivedAt } = visit;
  if (onTime === null || !arrivedAt) return null;
  if (onTime) return <Badge tone="success" label={t('On time')} />;
  const lateS = secondsLate(visit, toMillis(arrivedAt));
  return (
    <Badge
      tone="trouble"
      label={t('{duration} late', { duration: formatDuration(lateS) })}
    />
  );
}
