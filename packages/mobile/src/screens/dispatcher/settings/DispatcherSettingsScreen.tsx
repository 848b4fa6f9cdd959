// A dispatcher's settings, which for an admin include the organisation's.
import BetterPinsSection from '../../../components/learning/BetterPinsSection';
import { useMember } from '../../../hooks/useMembership';
import SettingsScreen from '../../account/SettingsScreen';
import DataSection from './DataSection';
import LearningSection from './learning/LearningSection';
import OptionalSections from './OptionalSections';
import OrganisationSection from './OrganisationSection';
import PinsSection from './PinsSection';

export default function DispatcherSettingsScreen() {
  const admin = useMember().role === 'admin';
  return (
    <SettingsScreen>
      {admin && <OrganisationSection />}
      <BetterPinsSection />
      <PinsSection />
      {admin ? <OptionalSections /> : <LearningSection />}
      {admin && <DataSection />}
    </SettingsScreen>
  );
}
