// Takes the rest of a route from its driver: for one other driver, or for Plan day to share out.
import { useNavigation } from '@react-navigation/native';
import { isOpen, t } from '@vanward/shared';
import RouteIcon from 'lucide-react-native/icons/route';
import { driverName } from '../../../helpers/words/driverName';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { selectBoard } from '../../../store/board/boardSlice';
import { stopsOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { Banner, FormSheet, IconTile, OptionList } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { firstTitle } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useDriverChoices } from '../useDriverChoices';

const SHARE = 'share';

const shareOption = () => ({
  value: SHARE,
  label: t('Share among the others'),
  detail: t('Unassigns the tasks, then opens Plan day'),
  leading: <IconTile icon={RouteIcon} tone="info" size={32} />,
});

export default function HandOverSheet({
  tasks: [{ date, driverId }],
  onClose,
}: TaskSheetProps) {
  // Read live, since the driver may gain or finish a task while the sheet is open.
  const board = useAppSelector(selectBoard);
  const tasks = stopsOf(board, { driverId, date }).filter(task =>
    isOpen(task.state)
  );
  const holder = driverName(useAppSelector(selectMembersById)[driverId ?? '']);
  const navigation = useNavigation<DispatcherNavigation>();
  const { move } = useBoardChanges();
  const aboard = tasks.filter(({ pickupId }) => {
    const pickup = board.tasks[pickupId ?? ''];
    return pickup?.state === 'completed' && pickup.driverId === driverId;
  });
  const others = useDriverChoices(date, tasks).filter(
    ({ value }) => value !== driverId
  );
  const shareable = others.filter(({ value }) => value).length > 1;

  const handleChange = async (chosen: string | null) => {
    const sharing = chosen === SHARE;
    onClose();
    const moved = await move(tasks, { driverId: sharing ? null : chosen });
    if (moved && sharing)
      navigation.navigate('PlanDay', { date, without: driverId ?? undefined });
  };
  return (
    <FormSheet
      bare
      title={t('Hand over the rest')}
      subtitle={t(
        '{count, plural, =1 {“{task}” from {driver}} other {# tasks from {driver}}}',
        { count: tasks.length, task: firstTitle(tasks), driver: holder }
      )}
      notice={
        aboard.length > 0 && (
          <Banner
            tone="progress"
            message={t(
              '{count, plural, one {{driver} has picked up the goods for # of these drops} other {{driver} has picked up the goods for # of these drops}}',
              { count: aboard.length, driver: holder }
            )}
          />
        )
      }
      onClose={onClose}
    >
      <OptionList
        label={t('Drivers')}
        options={shareable ? [shareOption(), ...others] : others}
        value=""
        onChange={chosen => void handleChange(chosen)}
      />
    </FormSheet>
  );
}
