// Arrivals, drives and times at the door, against what was planned when each van set out.
import { breakdownApi, formatDuration, type Comparison } from '@vanward/shared';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import ScreenSection from '../../../../components/layout/ScreenSection';
import type { IconShape } from '../../../../components/ui';
import { DELAY_LABELS, formatShare, shareOf } from '../figureWords';
import type { ViewProps } from '../openTasks';
import Answer from '../parts/Answer';
import BarList, { partOf } from '../parts/BarList';
import CardRow from '../parts/CardRow';
import FigureCard from '../parts/FigureCard';

function describeGap({ plannedSeconds, actualSeconds }: Comparison) {
  const gap = Math.round((100 * actualSeconds) / plannedSeconds) - 100;
  if (gap === 0) return 'As planned';
  const share = formatShare(Math.abs(gap));
  return gap > 0 ? `${share} longer` : `${share} shorter`;
}

export default function PlanView({ filter, onOpen }: ViewProps) {
  const onPress = () => onOpen({ only: 'planned' });

  function renderTimes(label: string, icon: IconShape, times: Comparison) {
    const { visits, plannedSeconds, actualSeconds } = times;
    const [planned, actual] = [plannedSeconds, actualSeconds].map(seconds =>
      formatDuration(seconds / visits)
    );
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
          detail={`${actual} for an average stop, against ${planned} planned`}
          onPress={onPress}
        >
          <BarList
            bars={[
              { label: 'Planned', quiet: true, ...bar(plannedSeconds) },
              { label: 'Actual', ...bar(actualSeconds) },
            ]}
          />
        </FigureCard>
      )
    );
  }

  return (
    <ScreenSection
      title="Planned against actual"
      note="The plan is each route as it stood when its van set out. Stops that were added later are left out."
    >
      <Answer to={breakdownApi.plan} input={{ query: filter }}>
        {({ arrivals, drive, door }) => {
          const all = arrivals.reduce((sum, { visits }) => sum + visits, 0);
          const close = arrivals.find(({ delay }) => delay === 'as_planned');
          return (
            <CardRow>
              <FigureCard
                label="Arrivals"
                icon={MapPin}
                value={formatShare(shareOf(close?.visits ?? 0, all))}
                detail={DELAY_LABELS.as_planned}
                onPress={onPress}
              >
                <BarList
                  bars={arrivals.map(({ delay, visits }) => ({
                    label: DELAY_LABELS[delay],
                    ...partOf(visits, all),
                    onPress: () => onOpen({ only: 'planned', delay }),
                  }))}
                />
              </FigureCard>
              {renderTimes('Driving', Truck, drive)}
              {renderTimes('At the door', DoorOpen, door)}
            </CardRow>
          );
        }}
      </Answer>
    </ScreenSection>
  );
}
