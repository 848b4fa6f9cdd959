// The date and New task: above the list on a desk, and floating over the map on a phone.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { Button, DateStepper, IconButton } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { usePanelWidth } from '../../../../theme/textScale';
import { radius, shadows, space } from '../../../../theme/tokens';

interface DateBarProps {
  date: string;
  onDateChange: (date: string) => void;
  /** An empty day offers New task in the list instead. */
  empty: boolean;
  children?: ReactNode;
}

const DATE_WIDTH = 240;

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
  // A fixed width keeps the arrows under the pointer from one day to the next.
  const flexBasis = usePanelWidth(DATE_WIDTH);
  return (
    <View style={[styles.bar, wide && styles.inPanel]}>
      <DateStepper
        value={date}
        today={today}
        floating={!wide}
        onChange={onDateChange}
        style={[styles.date, { flexBasis }]}
      />
      {!empty && (
        <NewTaskButton
          variant="primary"
          icon={Plus}
          label={t('New task')}
          onPress={() => navigation.navigate('NewTask', { date })}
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
  date: { marginRight: 'auto' },
  floating: { ...shadows.floating, borderRadius: radius.round },
});
