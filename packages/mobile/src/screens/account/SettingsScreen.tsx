// The settings that every member has. Each role adds its own sections.
import { t } from '@vanward/shared';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenSection from '../../components/layout/ScreenSection';
import { Card, ListRow } from '../../components/ui';
import { useAccountExits, type ExitCare } from '../../hooks/useAccountExits';
import { useMember, useOrganisation } from '../../hooks/useMembership';
import AppearanceSection from './AppearanceSection';
import ProfileSection from './ProfileSection';

interface SettingsScreenProps extends ExitCare {
  children?: ReactNode;
}

export default function SettingsScreen({
  children,
  ...care
}: SettingsScreenProps) {
  const { role } = useMember();
  const { name } = useOrganisation();
  const exits = useAccountExits(care);
  return (
    <ScreenFrame
      title={t('Settings')}
      subtitle={t(
        '{role, select, admin {Admin at {organisation}} dispatcher {Dispatcher at {organisation}} other {Driver at {organisation}}}',
        { role, organisation: name }
      )}
    >
      <ProfileSection />
      {children}
      <AppearanceSection />
      <ScreenSection title={t('Account')}>
        <Card rows>
          <ListRow
            icon={LogOut}
            title={t('Sign out')}
            trailing={null}
            onPress={exits.signOut}
          />
          <ListRow
            icon={DoorOpen}
            tone="trouble"
            title={t('Leave organisation')}
            trailing={null}
            onPress={exits.leave}
          />
          <ListRow
            icon={Trash}
            tone="trouble"
            title={t('Delete account')}
            trailing={null}
            onPress={exits.erase}
          />
        </Card>
      </ScreenSection>
    </ScreenFrame>
  );
}
