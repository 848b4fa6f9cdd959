// A stop that the plan leaves out: why, and what would fit it.
import { useNavigation } from '@react-navigation/native';
import { t, type UnplannedStop } from '@vanward/shared';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  IconButton,
  PressArea,
  SplitLine,
  UrgentBadge,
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
  onRemedy: () => unknown;
}

export default function LeftOutRow({
  stop: { taskId, reason, remedy },
  selected,
  onPress,
  onRemedy,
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
        <SplitLine>
          <AppText variant="row">{task.title}</AppText>
          <UrgentBadge task={task} />
        </SplitLine>
        <AppText variant="detail">{reason}.</AppText>
        <AppText variant="detail" tone="neutral">
          {remedy.message}.
        </AppText>
        {holder && (
          <AppText variant="detail" tone="progress">
            {t('The plan takes it from {driver}. Lock it to keep it there.', {
              driver: holder.name,
            })}
          </AppText>
        )}
      </PressArea>
      {!!remedy.driverId && (
        <IconButton
          icon={ListPlus}
          label={t('Put {task} in', { task: task.title, context: 'the plan' })}
          onPress={onRemedy}
        />
      )}
      <IconButton
        icon={Pencil}
        label={t('Edit {task}', { task: task.title })}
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
  body: { flex: 1, gap: 2, paddingVertical: space.m, paddingLeft: GUTTER },
});
