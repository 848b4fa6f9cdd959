// Plan day: shares a day's tasks among drivers, with a preview before anything changes.
import { dateSchema } from '@vanward/shared';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import PlanBoard from './PlanBoard';

export default function PlanDayScreen({
  navigation,
  route,
}: DispatcherScreenProps<'PlanDay'>) {
  const today = useToday();
  const date = dateSchema.safeParse(route.params?.date).data ?? today;
  const handleLeave = () =>
    navigation.popTo('Tabs', {
      screen: 'Dispatch',
      params: { date: date === today ? undefined : date },
    });
  return (
    <PlanBoard
      date={date}
      initialDrivers={route.params ?? {}}
      onDateChange={chosen => navigation.setParams({ date: chosen })}
      onLeave={handleLeave}
    />
  );
}
