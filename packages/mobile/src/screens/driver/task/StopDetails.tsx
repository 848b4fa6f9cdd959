// A stop's address, times, notes and client.
import type { Task } from '@vanward/shared';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../components/layout/ScreenSection';
import {
  AppText,
  Button,
  Card,
  ListRow,
  useToast,
} from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { space } from '../../../theme/tokens';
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
        <View style={styles.heading}>
          <AppText variant="title" level={2}>
            {task.title}
          </AppText>
          <AppText variant="lead" weight={400} selectable>
            {address}
          </AppText>
        </View>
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

const styles = StyleSheet.create({ heading: { gap: space.xs } });
