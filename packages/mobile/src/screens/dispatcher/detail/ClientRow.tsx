// Who the task is for, and a way to ring them.
import type { Task } from '@vanward/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import CallButton from '../../../components/door/CallButton';
import { IconTile, ListRow } from '../../../components/ui';

interface ClientRowProps {
  task: Task;
}

export default function ClientRow({
  task: { clientName, clientPhone, clientEmail },
}: ClientRowProps) {
  const [title = '', ...others] = [clientName, clientPhone, clientEmail].filter(
    line => line !== null
  );

  return (
    <ListRow
      leading={<IconTile icon={UserRound} tone="neutral" size={32} />}
      title={title}
      detail={others.join('\n')}
      trailing={!!clientPhone && <CallButton phone={clientPhone} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, paddingRight: 6 },
});
