// The pace of each kind of vehicle that the firm drives, by part of the day.
import {
  formatOpenSpans,
  formatPercent,
  t,
  VISITS_TO_LEARN,
  type Vehicle,
  type VehiclePace,
} from '@vanward/shared';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { vehicleLooks } from '../../team/profile/profileWords';
import PaceSheet from './PaceSheet';

interface PacesSectionProps {
  vehicles: VehiclePace[];
  editable: boolean;
}

function formatPace(pace: number) {
  const gap = Math.round(Math.abs(pace - 1) * 100);
  if (gap === 0) return t('As the map');
  const percent = formatPercent(gap / 100);
  return pace > 1
    ? t('{percent} longer', { percent })
    : t('{percent} shorter', { percent });
}

const isLearnt = ({ drives }: { drives: number }) => drives >= VISITS_TO_LEARN;

function describe({ drives }: { drives: number }, byHand?: number) {
  if (isLearnt({ drives }))
    return t(
      '{count, plural, one {Learnt from # drive} other {Learnt from # drives}}',
      { count: drives }
    );
  return byHand ? t('Set by hand') : t('Not learnt yet');
}

export default function PacesSection({
  vehicles,
  editable,
}: PacesSectionProps) {
  const { paces } = useOrganisation();
  const drivers = useAppSelector(selectDrivers);
  const [editing, setEditing] = useState<Vehicle>();
  const driven =
    drivers.length > 0 ? drivers.map(driver => driver.vehicle) : ['car'];
  return (
    <ScreenSection
      title={t('Driving')}
      note={t(
        'Compared with the map’s time, which assumes empty roads. A route has one pace throughout: that of its driver’s hours on that weekday.'
      )}
    >
      {vehicles
        .filter(({ vehicle }) => driven.includes(vehicle))
        .map(({ vehicle, partsOfDay, ...overall }) => (
          <Card key={vehicle} rows>
            <ListRow
              icon={vehicleLooks()[vehicle].icon}
              title={vehicleLooks()[vehicle].label}
              detail={describe(overall, paces[vehicle])}
              value={formatPace(
                isLearnt(overall) ? overall.pace : (paces[vehicle] ?? 1)
              )}
              onPress={
                editable && !isLearnt(overall)
                  ? () => setEditing(vehicle)
                  : undefined
              }
            />
            {partsOfDay.filter(isLearnt).map(part => (
              <ListRow
                key={part.from}
                title={formatOpenSpans([{ start: part.from, end: part.until }])}
                detail={describe(part)}
                value={formatPace(part.pace)}
              />
            ))}
          </Card>
        ))}
      {editing && (
        <PaceSheet vehicle={editing} onClose={() => setEditing(undefined)} />
      )}
    </ScreenSection>
  );
}
