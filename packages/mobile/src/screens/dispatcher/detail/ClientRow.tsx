// Who the task is for, and a way to ring them.
import type { Task } from '@vanward/shared';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  IconTile,
  ListRow,
  useToast,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';

interface ClientRowProps {
  task: Task;
}

export default function ClientRow({
  task: { clientName, clientPhone, clientEmail },
}: ClientRowProps) {
  const { links } = useDevice();
  const toast = useToast();
  const [title = '', ...others] = [clientName, clientPhone, clientEmail].filter(
    line => line !== null
  );

  async function handleCall(phone: string) {
    if (!(await links.call(phone)))
      toast({ message: 'This device cannot make calls', tone: 'trouble' });
  }
  return (
    <ListRow
      leading={<IconTile icon={UserRound} tone="neutral" size={32} />}
      title={title}
      detail={others.join('\n')}
      trailing={
        !!clientPhone && (
          <IconButton
            variant="plain"
            icon={Phone}
            label="Call the client"
            onPress={() => handleCall(clientPhone)}
          />
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, paddingRight: 6 },
});
