// The clients as rows, where a table has no room.
import type { ListedClient } from '@vanward/shared';
import { describeClient } from '../../../../components/clients/clientWords';
import { describeRhythm } from '../../../../components/clients/orderWords';
import { Card, ListRow } from '../../../../components/ui';

export interface ClientRowsProps {
  clients: ListedClient[];
  onOpen: (client: ListedClient) => void;
}

export default function ClientList({ clients, onOpen }: ClientRowsProps) {
  return (
    <Card rows>
      {clients.map(client => (
        <ListRow
          key={client.id}
          title={client.name}
          titleLines={2}
          detail={[
            describeClient(client),
            ...new Set(client.recurrences.slice(0, 2).map(describeRhythm)),
          ].join('\n')}
          onPress={() => onOpen(client)}
        />
      ))}
    </Card>
  );
}
