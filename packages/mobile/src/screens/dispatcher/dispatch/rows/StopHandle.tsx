// A stop's number, as on its pin. Pressing it ticks the task, and dragging it moves the task.
import { isOpen, type Task } from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppIcon, AppText, PressArea } from '../../../../components/ui';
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

export default function StopHandle({
  task,
  number,
  colour,
  selected,
  movable,
  onPress,
}: StopHandleProps) {
  const { colours } = useTheme();
  const open = isOpen(task.state);
  const unselected = number
    ? { backgroundColor: open ? colour : colours.inset }
    : [styles.ring, { borderColor: colours.outline }];
  return (
    <PressArea
      role="checkbox"
      aria-checked={selected}
      aria-label={
        number ? `Select stop ${number}, ${task.title}` : `Select ${task.title}`
      }
      fill="transparent"
      onPress={onPress}
      style={styles.handle}
    >
      {movable && (
        <AppIcon icon={GripVertical} size={14} colour={colours.icon} />
      )}
      <View
        style={[
          styles.disc,
          selected
            ? [styles.ticked, { backgroundColor: colours.primary }]
            : unselected,
        ]}
      >
        {selected ? (
          <AppIcon icon={Check} size={16} colour={colours.onPrimary} />
        ) : (
          <AppText
            variant="caption"
            colour={open ? colours.onPrimary : colours.secondaryText}
          >
            {number}
          </AppText>
        )}
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: 56,
    paddingRight: space.m,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.round,
  },
  ring: { borderWidth: 1.5 },
  ticked: { borderRadius: 7 },
});
