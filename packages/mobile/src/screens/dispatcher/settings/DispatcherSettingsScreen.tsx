// A dispatcher's settings, which for an admin include the organisation's.
import BetterPinsSection from '../../../components/learning/BetterPinsSection';
import { useMember } from '../../../hooks/useMembership';
import SettingsScreen from '../../account/SettingsScreen';
import DataSection from './DataSection';
import DepotsSection from './depots/DepotsSection';
import ApiKeysSection from './integrations/ApiKeysSection';
import WebhooksSection from './integrations/WebhooksSection';
import DoorSection from './door/DoorSection';
import LearningSection from './learning/LearningSection';
import OrganisationSection from './OrganisationSection';
import PinsSection from './PinsSection';

export default function DispatcherSettingsScreen() {
  const admin = useMember().role === 'admin';
  return (
    <SettingsScreen>
      {admin && <OrganisationSection />}
      {admin && <DepotsSection />}
      {admin && <DoorSection />}
      <LearningSection />
      <BetterPinsSection />
      <PinsSection />
      {admin && <ApiKeysSection />}
      {admin && <WebhooksSection />}
      {admin && <DataSection />}
    </SettingsScreen>
  );
}
