// A dispatcher's settings, which for an admin include the organisation's.
import { useMember } from '../../../hooks/useMembership';
import SettingsScreen from '../../account/SettingsScreen';
import ApiKeysSection from './ApiKeysSection';
import OrganisationSection from './OrganisationSection';

export default function DispatcherSettingsScreen() {
  const admin = useMember().role === 'admin';
  return (
    <SettingsScreen>
      {admin && <OrganisationSection />}
      {admin && <ApiKeysSection />}
    </SettingsScreen>
  );
}
