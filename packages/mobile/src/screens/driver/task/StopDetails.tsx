// A stop's address, times, notes and client.
import type { Task } from '@vanward/shared';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import ScreenSection from '../../../components/layout/ScreenSection';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  useToast,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import NavigateButton from '../parts/NavigateButton';
import TaskFacts from '../parts/TaskFacts';

interface StopDetailsProps {
  task: Task;
}

export default function StopDetails({ task }: StopDetailsProps) {
  const { address, notes, clientName, clientPhone } = task;
  const { links } = useDevice();
  const toast = useToast();
  const [client, clientDetail] = [clientName, clientPhone].filter(Boolean);

  const handleCall = async (phone: string) => {
    if (!(await links.call(phone)))
      toast({ tone: 'trouble', message: 'This device cannot make calls' });
  };

  return (
    <>
      <Card>
        <AppText variant="title" weight={500} selectable>
          {address}
        </AppText>
        <TaskFacts task={task} />
        <NavigateButton to={task} />
      </Card>
      {!!notes && (
        <ScreenSection title="Notes">
          <Card>
            <AppText variant="lead" weight={400} selectable>
              {notes}
            </AppText>
          </Card>
        </ScreenSection>
      )}
      {!!client && (
        <ScreenSection title="Client">
          <Card rows>
            <ListRow
              leading={<IconTile icon={UserRound} tone="neutral" />}
              title={client}
              detail={clientDetail}
              trailing={
                !!clientPhone && (
                  <Button
                    variant="tinted"
                    icon={Phone}
                    label="Call"
                    onPress={() => handleCall(clientPhone)}
                  />
                )
              }
            />
          </Card>
        </ScreenSection>
      )}
    </>
  );
}
