// What an organisation's clients are sent, and what their page shows.
import { t } from '@vanward/shared';
import Lock from 'lucide-react-native/icons/lock';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import { EmptyState } from '../../../../components/ui';
import { useMember } from '../../../../hooks/useMembership';
import type { DispatcherScreenProps } from '../../../../navigation/dispatcherRoutes';
import ClientPageSection from './ClientPageSection';
import MessagesSection from './MessagesSection';

export default function MessageSettingsScreen({
  navigation,
}: DispatcherScreenProps<'MessageSettings'>) {
  const admin = useMember().role === 'admin';
  return (
    <ScreenFrame
      title={t('Messages and tracking')}
      onBack={() => navigation.popTo('Tabs', { screen: 'Settings' })}
    >
      {admin ? (
        <>
          <MessagesSection />
          <ClientPageSection />
        </>
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('Only an admin can change these settings')}
        />
      )}
    </ScreenFrame>
  );
}
