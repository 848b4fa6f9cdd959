// Arrivals, drives and times at the door, against what was planned when each van set out.
import {
  breakdownApi,
  formatDuration,
  t,
  type Comparison,
} from '@vanward/shared';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import ScreenSection from '../../../../components/layout/ScreenSection';
import type { IconShape } from '../../../../components/ui';
import { delayLabels, formatShare, shareOf } from '../figureWords';
import type { ViewProps } from '../openTasks';
import FiguresLoader from '../parts/FiguresLoader';
import BarList, { partOf } from '../parts/BarList';
import CardRow from '../parts/CardRow';
import FigureCard from '../parts/FigureCard';

function describeGap({ plannedSeconds, actualSeconds }: Comparison) {
  const gap = Math.round((100 * actualSeconds) / plannedSeconds) - 100;
  if (gap === 0) return t('As planned');
  const share = formatShare(Math.abs(gap));
  return gap > 0
    ? t('{percent} longer', { percent: share })
    : t('{percent} shorter', { percent: share });
}

export default function PlanView({ filter, onOpen }: ViewProps) {
  const onPress = () => onOpen({ only: 'planned' });

  function renderTimes(label: string, icon: IconShape, times: Comparison) {
    const { visits, plannedSeconds, actualSeconds } = times;
    const planned = formatDuration(plannedSeconds / visits);
    const actual = formatDuration(actualSeconds / visits);
    const bar = (length: number) => ({
      length,
      value: formatDuration(length),
      onPress,
    });
    return (
      plannedSeconds > 0 && (
        <FigureCard
          label={label}
          icon={icon}
          value={describeGap(times)}
          detail={t(
            '{duration} for an average stop, against {planned} planned',
            { duration: actual, planned }
          )}
          onPress={onPress}
        >
          <BarList
            bars={[
              { label: t('Planned'), quiet: true, ...bar(plannedSeconds) },
              { label: t('Actual'), ...bar(actualSeconds) },
            ]}
          />
        </FigureCard>
      )
    );
  }

  return (
    <ScreenSection
      title={t('Planned against actual')}
      note={t(
        'The plan is each route as it stood when its van set out. Stops that were added later are left out.'
      )}
    >
      <FiguresLoader endpoint={breakdownApi.plan} input={{ query: filter }}>
        {({ arrivals, drive, door }) => {
          const all = arrivals.reduce((sum, { visits }) => sum + visits, 0);
          const close = arrivals.find(({ delay }) => delay === 'as_planned');
          return (
            <CardRow>
              <FigureCard
                label={t('Arrivals')}
                icon={MapPin}
                value={formatShare(shareOf(close?.visits ?? 0, all))}
                detail={delayLabels().as_planned}
                onPress={onPress}
              >
                <BarList
                  bars={arrivals.map(({ delay, visits }) => ({
                    label: delayLabels()[delay],
                    ...partOf(visits, all),
                    onPress: () => onOpen({ only: 'planned', delay }),
                  }))}
                />
              </FigureCard>
              {renderTimes(t('Driving'), Truck, drive)}
              {renderTimes(t('At the door'), DoorOpen, door)}
            </CardRow>
          );
        }}
      </FiguresLoader>
    </ScreenSection>
  );
}
