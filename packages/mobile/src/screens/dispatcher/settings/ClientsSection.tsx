// The way to the client list.
import { t } from '@vanward/shared';
import { useOpenClients } from '../../../components/clients/useOpenClients';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';

export default function ClientsSection() {
  const { label, ...row } = useOpenClients();
  return (
    <ScreenSection title={t('Clients')}>
      <Card rows>
        <ListRow title={label} {...row} />
      </Card>
    </ScreenSection>
  );
}
