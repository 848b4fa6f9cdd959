// One client: their details, standing orders, open tasks and visits.
import { clientApi, t } from '@vanward/shared';
import Eraser from 'lucide-react-native/icons/eraser';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { describeClient } from '../../../../components/clients/clientWords';
import BetterPinsSection from '../../../../components/learning/BetterPinsSection';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  MenuButton,
} from '../../../../components/ui';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { useMember } from '../../../../hooks/useMembership';
import type { DispatcherScreenProps } from '../../../../navigation/dispatcherRoutes';
import SidePanel from '../../../../components/layout/SidePanel';
import ClientSheet from '../form/ClientSheet';
import OrdersSection from '../orders/OrdersSection';
import ClientFacts from './ClientFacts';
import ClientVisits from './ClientVisits';
import MergeSheet from './MergeSheet';
import OpenTasksSection from './OpenTasksSection';
import { useEraseClient } from './useEraseClient';

export default function ClientDetailScreen({
  navigation,
  route,
}: DispatcherScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const admin = useMember().role === 'admin';
  const {
    data: client,
    error,
    refetch,
  } = useFocusedQuery(clientApi.get, { params: { id: clientId } });
  const erase = useEraseClient(navigation.goBack);
  const [sheet, setSheet] = useState<'edit' | 'merge'>();
  const closeSheet = () => setSheet(undefined);
  const panel = {
    title: t('Client'),
    label: t('Client detail'),
    onClose: navigation.goBack,
  };

  if (error && (error.status === 404 || 'id' in error.fields))
    return (
      <SidePanel key={clientId} {...panel}>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('There is no such client')}
          message={t('They may have been merged with another, or erased.')}
        />
      </SidePanel>
    );
  if (!client)
    return (
      <SidePanel key={clientId} {...panel}>
        {error ? (
          <ErrorState
            title={t('The client could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState />
        )}
      </SidePanel>
    );

  const actions = (
    <>
      <Button
        variant="tinted"
        icon={Pencil}
        label={t('Edit')}
        onPress={() => setSheet('edit')}
      />
      <MenuButton
        label={t('More for this client')}
        items={[
          {
            label: t('New task'),
            icon: Plus,
            onPress: () => navigation.navigate('NewTask', { clientId }),
          },
          {
            label: t('Merge with a duplicate…'),
            icon: Merge,
            onPress: () => setSheet('merge'),
          },
          admin && {
            label: t('Erase…'),
            icon: Eraser,
            destructive: true,
            onPress: () => erase(client),
          },
        ]}
      />
    </>
  );
  const [lookalike] = client.lookalikes;
  return (
    <SidePanel key={clientId} {...panel} actions={actions}>
      <ClientFacts client={client}>
        {lookalike && (
          <Banner
            tone="progress"
            message={t('{client} may be the same client', {
              client: lookalike.name,
            })}
            detail={describeClient(lookalike)}
            action={{ label: t('Merge'), onPress: () => setSheet('merge') }}
          />
        )}
      </ClientFacts>
      <BetterPinsSection clientId={clientId} />
      <OrdersSection client={client} />
      <OpenTasksSection client={client} />
      <ClientVisits clientId={clientId} />
      {sheet === 'edit' && <ClientSheet client={client} onClose={closeSheet} />}
      {sheet === 'merge' && <MergeSheet client={client} onClose={closeSheet} />}
    </SidePanel>
  );
}
