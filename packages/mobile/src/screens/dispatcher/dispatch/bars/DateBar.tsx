// The date and New task: above the list on a desk, and floating over the map on a phone.
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { Button, DateStepper, IconButton } from '../../../../components/ui';
import { isBareKey } from '../../../../helpers/keys/isBareKey';
import { useScreenKeys } from '../../../../hooks/useScreenKeys';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { radius, shadows, space } from '../../../../theme/tokens';

interface DateBarProps {
  date: string;
  onDateChange: (date: string) => void;
  /** An empty day offers New task in the list instead. */
  empty: boolean;
  children?: ReactNode;
}

export default function DateBar({
  date,
  onDateChange,
  empty,
  children,
}: DateBarProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { today } = useTaskActions();
  const wide = useWide();
  const NewTaskButton = wide ? Button : IconButton;
  const handleNew = () => navigation.navigate('NewTask', { date });
  useScreenKeys(event => {
    if (!isBareKey(event, 'n')) return;
    event.preventDefault();
    handleNew();
  });
  return (
    <View style={[styles.bar, wide && styles.inPanel]}>
      <DateStepper
        value={date}
        today={today}
        floating={!wide}
        onChange={onDateChange}
        style={styles.date}
      />
      {!empty && (
        <NewTaskButton
          variant="primary"
          icon={Plus}
          label="New task"
          onPress={handleNew}
          style={!wide && styles.floating}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.s, pointerEvents: 'box-none' },
  inPanel: { padding: space.m },
  // A fixed width keeps the arrows under the pointer from one day to the next.
  date: { flexBasis: 240, marginRight: 'auto' },
  floating: { ...shadows.floating, borderRadius: radius.round },
});
