// A stop that the plan leaves out: why, and what would fit it.
import { useNavigation } from '@react-navigation/native';
import type { UnplannedStop } from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteOff from 'lucide-react-native/icons/route-off';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  IconButton,
  IconTile,
  PressArea,
} from '../../../../components/ui';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectMembersById,
  selectTasksById,
} from '../../../../store/live/liveSelectors';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface LeftOutRowProps {
  stop: UnplannedStop;
  selected: boolean;
  onPress: () => void;
}

const ICONS = {
  window: Clock,
  too_heavy: Weight,
  no_road: RouteOff,
  no_hours: Hourglass,
};

export default function LeftOutRow({
  stop: { taskId, cause, reason, remedy },
  selected,
  onPress,
}: LeftOutRowProps) {
  const { colours } = useTheme();
  const navigation = useNavigation<DispatcherNavigation>();
  const task = useAppSelector(state => selectTasksById(state)[taskId]);
  const holder = useAppSelector(
    state => selectMembersById(state)[task?.driverId ?? '']
  );
  if (!task) return null;
  return (
    <View
      style={[
        styles.row,
        { borderColor: colours.divider },
        selected && { backgroundColor: colours.selected },
      ]}
    >
      <PressArea fill="transparent" onPress={onPress} style={styles.body}>
        <IconTile icon={ICONS[cause]} tone="progress" size={32} />
        <View style={styles.words}>
          <AppText variant="row" weight={600}>
            {task.title}
          </AppText>
          <AppText variant="detail">{reason}.</AppText>
          <AppText variant="detail" tone="neutral">
            {remedy.message}.
          </AppText>
          {holder && (
            <AppText variant="detail" tone="progress">
              The plan takes it from {holder.name}. Lock it to keep it there.
            </AppText>
          )}
        </View>
      </PressArea>
      <IconButton
        icon={Pencil}
        label={`Edit ${task.title}`}
        onPress={() => navigation.navigate('EditTask', { taskId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: space.m,
    paddingVertical: space.m,
    paddingLeft: GUTTER,
  },
  words: { flex: 1, gap: 2 },
});
