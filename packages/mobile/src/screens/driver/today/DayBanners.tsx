// What the driver should know before the next stop, floating over the map.
import { countOf } from '@vanward/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import { Banner } from '../../../components/ui';
import {
  selectMyTasks,
  selectOnShift,
} from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import {
  selectOutboxRestored,
  selectRefusedWork,
} from '../../../store/outbox/outboxSelectors';
import { shadows } from '../../../theme/tokens';
import { useLocationAccess } from '../parts/useLocationAccess';
import RouteNewsBanner from './RouteNewsBanner';

interface DayBannersProps {
  onReviewRefused: () => void;
}

export default function DayBanners({ onReviewRefused }: DayBannersProps) {
  const access = useLocationAccess();
  const onShift = useAppSelector(selectOnShift);
  const driving = useAppSelector(selectMyTasks).some(
    ({ state }) => state === 'en_route'
  );
  const restored = useAppSelector(selectOutboxRestored);
  const refusedCount = useAppSelector(selectRefusedWork).length;
  return (
    <>
      {!restored && (
        <Banner
          tone="trouble"
          message="Work saved on this device cannot be read"
          detail="It is untouched. Sending waits until it can be read, so restart the app if this stays."
          style={shadows.floating}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          tone="trouble"
          message={`${countOf(refusedCount, 'update was', 'updates were')} refused`}
          action={{ label: 'Review', onPress: onReviewRefused }}
          style={shadows.floating}
        />
      )}
      <RouteNewsBanner />
      <OfflineBanner style={shadows.floating} />
      {access?.problem && (access.asked || onShift) && (
        <Banner
          tone="progress"
          icon={MapPinOff}
          message={access.problem}
          detail={access.detail}
          action={access.remedy}
          style={shadows.floating}
        />
      )}
      {driving && !onShift && !(access?.problem && access.asked) && (
        <Banner
          icon={MapPinOff}
          message="Go on shift to record this drive"
          style={shadows.floating}
        />
      )}
    </>
  );
}
