// Says why dispatch cannot follow the van, and leads to the remedy.
import { t } from '@vanward/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { AppText, FormSheet } from '../../../../components/ui';
import {
  selectMyTasks,
  selectOnShift,
} from '../../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectSharing } from '../../../../store/shift/sampling';
import { useLocationAccess } from '../../parts/useLocationAccess';
import { useChangeShift } from '../useChangeShift';
import BannerRow from './BannerRow';

export default function LocationBanner() {
  const access = useLocationAccess();
  const changeShift = useChangeShift();
  const onShift = useAppSelector(selectOnShift);
  const sharing = useAppSelector(selectSharing);
  const driving = useAppSelector(selectMyTasks).some(
    ({ state }) => state === 'en_route'
  );
  const [open, setOpen] = useState(false);

  if (onShift && !sharing)
    return (
      <BannerRow
        icon={MapPinOff}
        tone="info"
        message={t('Share your location from this device?')}
        detail={t('Your shift began on another device')}
        onPress={() => changeShift(true)}
      />
    );

  if (!access?.problem || !(access.asked || onShift))
    return (
      driving &&
      !onShift && (
        <BannerRow
          icon={MapPinOff}
          tone="info"
          message={t('Go on shift to record this drive')}
          onPress={() => changeShift(true)}
        />
      )
    );

  const { problem, detail, remedy } = access;
  const handleRemedy = () => {
    setOpen(false);
    return remedy?.onPress();
  };
  return (
    <>
      <BannerRow
        icon={MapPinOff}
        tone="progress"
        message={problem}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          title={t('Your location')}
          subtitle={problem}
          action={{
            label: remedy?.label ?? t('Got it'),
            onPress: handleRemedy,
          }}
          onClose={() => setOpen(false)}
        >
          <AppText variant="lead" weight={400}>
            {detail}
          </AppText>
        </FormSheet>
      )}
    </>
  );
}
