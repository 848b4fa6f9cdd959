// The firm's clients.
import {
  clientApi,
  clientSheetApi,
  plural,
  type Client,
} from '@vanward/shared';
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
    label: 'New client',
    icon: Plus,
    onPress: () => setAdding(true),
  };
  const bringIn = {
    label: 'Import clients',
    icon: Upload,
    onPress: () => navigation.navigate('ImportClients'),
  };
  const actions = (
    <>
      <Button {...add} />
      <MenuButton
        label="More for clients"
        items={[
          {
            label: 'Closed days',
            detail: 'Holidays, and what becomes of their orders',
            icon: CalendarOff,
            onPress: () => navigation.navigate('ClosedDays'),
          },
          bringIn,
          !!total && {
            label: 'Export clients as CSV',
            icon: Download,
            onPress: () => download(clientSheetApi.download, {}, 'clients.csv'),
          },
        ]}
      />
    </>
  );

  return (
    <ScreenFrame
      title="Clients"
      subtitle={
        total
          ? plural(total, {
              one: '1 client',
              other: count => `${count} clients`,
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
          title="No clients yet"
          message="Keep your regulars here. Typing a name then fills a task in, and standing orders make their own tasks."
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
