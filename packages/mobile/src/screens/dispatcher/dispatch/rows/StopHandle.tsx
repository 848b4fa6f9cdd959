// A stop's number, as on its pin. Pressing it ticks the task, and dragging it moves the task.
import { isOpen, t, type Task } from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import StopDisc from '../../../../components/tasks/StopDisc';
import { AppIcon, PressArea } from '../../../../components/ui';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface StopHandleProps {
  task: Task;
  number: number | null;
  colour: string;
  selected: boolean;
  movable: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

const SIZE = 24;

export default function StopHandle({
  task,
  number,
  colour,
  selected,
  movable,
  onPress,
}: StopHandleProps) {
  const { colours } = useTheme();
  return (
    <PressArea
      role="checkbox"
      aria-checked={selected}
      aria-label={
        number
          ? t('Select stop {number}, {task}', { number, task: task.title })
          : t('Select {task}', { task: task.title })
      }
      fill="transparent"
      onPress={onPress}
      style={styles.handle}
    >
      {movable && (
        <View style={styles.grip}>
          <AppIcon icon={GripVertical} size={14} colour={colours.icon} />
        </View>
      )}
      {number && !selected ? (
        <StopDisc
          number={number}
          colour={colour}
          open={isOpen(task.state)}
          size={SIZE}
        />
      ) : (
        <View
          style={[
            styles.disc,
            selected
              ? [styles.ticked, { backgroundColor: colours.primary }]
              : [styles.ring, { borderColor: colours.outline }],
          ]}
        >
          {selected && (
            <AppIcon icon={Check} size={16} colour={colours.onPrimary} />
          )}
        </View>
      )}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    paddingLeft: space.s,
  },
  grip: { position: 'absolute', left: 3 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
  },
  ring: { borderWidth: 1.5 },
  ticked: { borderRadius: 7 },
});
