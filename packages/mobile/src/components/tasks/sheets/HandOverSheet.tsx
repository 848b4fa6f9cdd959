// Takes the rest of a route from its driver: for one other driver, or for Plan day to share out.
import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { FormSheet, IconTile, OptionList } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { nameTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useDriverChoices } from '../useDriverChoices';

const SHARE = {
  value: 'share',
  label: 'Share among the others',
  detail: 'Unassigns the tasks, then opens Plan day',
  leading: <IconTile icon={RouteIcon} tone="info" size={32} />,
};

export default function HandOverSheet({ tasks, onClose }: TaskSheetProps) {
  const [{ date, driverId }] = tasks;
  const navigation = useNavigation<DispatcherNavigation>();
  const { move } = useBoardChanges();
  const choices = useDriverChoices(date);
  const holder = choices.find(({ value }) => value === driverId);
  const others = choices.filter(choice => choice !== holder);
  const shareable = others.filter(({ value }) => value).length > 1;

  const handleChange = async (chosen: string | null) => {
    const sharing = chosen === SHARE.value;
    onClose();
    const moved = await move(tasks, { driverId: sharing ? null : chosen });
    if (moved && sharing)
      navigation.navigate('PlanDay', { date, without: driverId ?? undefined });
  };
  return (
    <FormSheet
      bare
      title="Hand over the rest"
      subtitle={`${nameTasks(tasks)} from ${holder?.label ?? 'this route'}`}
      onClose={onClose}
    >
      <OptionList
        label="Drivers"
        options={shareable ? [SHARE, ...others] : others}
        value=""
        onChange={chosen => void handleChange(chosen)}
      />
    </FormSheet>
  );
}
