// The firm's clients.
import { clientApi, clientSheetApi, t, type Client } from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { Button, EmptyState, MenuButton } from '../../../components/ui';
import { useDownload } from '../../../hooks/server/useDownload';
import { useFocusedQuery } from '../../../hooks/server/useFocusedQuery';
import type { DispatcherTabProps } from '../../../navigation/dispatcherRoutes';
import ClientSheet from './form/ClientSheet';
import ClientBrowser, { WHOLE_LIST } from './list/ClientBrowser';

export default function ClientsScreen({
  navigation,
}: DispatcherTabProps<'Clients'>) {
  const download = useDownload();
  const [adding, setAdding] = useState(false);
  const total = useFocusedQuery(clientApi.list, { query: WHOLE_LIST }).data
    ?.total;

  const open = ({ id }: Client) =>
    navigation.navigate('ClientDetail', { clientId: id });
  const add = {
    label: t('New client'),
    icon: Plus,
    onPress: () => setAdding(true),
  };
  const bringIn = {
    label: t('Import clients'),
    icon: Upload,
    onPress: () => navigation.navigate('ImportClients'),
  };
  const actions = (
    <>
      <Button {...add} />
      <MenuButton
        label={t('More for clients')}
        items={[
          {
            label: t('Closed days'),
            detail: t('Holidays, and what becomes of their orders'),
            icon: CalendarOff,
            onPress: () => navigation.navigate('ClosedDays'),
          },
          bringIn,
          !!total && {
            label: t('Export clients as CSV'),
            icon: Download,
            onPress: () => download(clientSheetApi.download, {}, 'clients.csv'),
          },
        ]}
      />
    </>
  );

  return (
    <ScreenFrame
      title={t('Clients')}
      subtitle={
        total
          ? t('{count, plural, one {# client} other {# clients}}', {
              count: total,
            })
          : undefined
      }
      maxWidth={1360}
      actions={actions}
    >
      <OfflineBanner />
      {total === 0 ? (
        <EmptyState
          icon={BookUser}
          title={t('No clients yet')}
          message={t(
            'Keep your regulars here. Typing a name then fills a task in, and standing orders make their own tasks.'
          )}
          action={bringIn}
        />
      ) : (
        <ClientBrowser onOpen={open} />
      )}
      {adding && (
        <ClientSheet onSaved={open} onClose={() => setAdding(false)} />
      )}
    </ScreenFrame>
  );
}
