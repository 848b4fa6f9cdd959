// Settings with the driver's own sections: location, their trail, and what the device sends.
import { t } from '@vanward/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useAccount, useOrganisation } from '../../../hooks/useMembership';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnsentWarning } from '../../../store/outbox/outboxSelectors';
import { windDown } from '../../../store/shift/shiftThunks';
import SettingsScreen from '../../account/SettingsScreen';
import OpenInAppCard from '../../auth/signIn/OpenInAppCard';
import UnsentSheet from '../unsent/UnsentSheet';
import { useSendingStatus } from '../unsent/useSendingStatus';
import { useLocationAccess } from '../parts/useLocationAccess';
import TrailSheet from './TrailSheet';

export default function DriverSettingsScreen() {
  const dispatch = useAppDispatch();
  const { name, locationRetentionDays } = useOrganisation();
  const { email } = useAccount();
  const access = useLocationAccess();
  const sending = useSendingStatus();
  const unsentWarning = useAppSelector(selectUnsentWarning);
  const [sheet, setSheet] = useState<'trail' | 'unsent'>();
  const handleClose = () => setSheet(undefined);
  const privacy = t(
    '{count, plural, one {Your location is collected only on shift. It is linked to you, seen by {firm}, and deleted after # day.} other {Your location is collected only on shift. It is linked to you, seen by {firm}, and deleted after # days.}}',
    { count: locationRetentionDays, firm: name }
  );

  return (
    <SettingsScreen
      unsentWarning={unsentWarning}
      onBeforeSignOut={() => dispatch(windDown())}
    >
      <ScreenSection
        title={t('Location')}
        note={[access?.detail, privacy].filter(Boolean).join(' ')}
      >
        <Card rows>
          <ListRow
            icon={access?.problem ? MapPinOff : MapPin}
            tone={access?.problem ? 'progress' : undefined}
            title={t('Permission')}
            value={access?.summary}
          />
          {access?.remedy && (
            <ListRow
              icon={Settings2}
              tone="info"
              title={access.remedy.label}
              onPress={access.remedy.onPress}
            />
          )}
          <ListRow
            icon={Footprints}
            title={t('Your trail')}
            onPress={() => setSheet('trail')}
          />
        </Card>
      </ScreenSection>
      <ScreenSection
        title={t('This device')}
        note={t(
          'Diagnostics go to your firm’s own server, linked to you: the app’s version and errors, the device’s model and battery level, the location permission and the amount of unsent work. They help dispatch to tell why a van has gone quiet.'
        )}
      >
        <OpenInAppCard email={email} />
        <Card rows>
          <ListRow
            icon={CloudUpload}
            title={t('Unsent work')}
            value={sending.label}
            onPress={() => setSheet('unsent')}
          />
        </Card>
      </ScreenSection>
      {sheet === 'trail' && <TrailSheet onClose={handleClose} />}
      {sheet === 'unsent' && <UnsentSheet onClose={handleClose} />}
    </SettingsScreen>
  );
}
