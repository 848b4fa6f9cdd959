// Copies a day's routes to another day, having shown what that will do.
import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  dateSchema,
  daysBetween,
  formatDate,
  plural,
  routeCopyApi,
  type RouteCopy,
} from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { nameDay } from '../../../helpers/words/nameDay';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useToday } from '../../../hooks/useNow';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { DateField, SelectField, useZodForm } from '../../forms';
import {
  Badge,
  Banner,
  Card,
  CheckRow,
  FormSheet,
  ListRow,
  LoadingState,
  useToast,
} from '../../ui';
import DriverMark from '../DriverMark';
import type { TaskSheetProps } from '../taskActions';
import { ABSENCES, describeCopy } from './copyWords';

const schema = z.object({ to: dateSchema });

/** The next day and the next of the same weekday, of those that are not over. */
function likelyDays(from: string, today: string) {
  const days = Math.max(1, daysBetween(from, today));
  return [...new Set([days, 7 * Math.ceil(days / 7)])].map(ahead =>
    addDays(from, ahead)
  );
}

const changesAnything = ({ copied, placed }: RouteCopy) => copied + placed > 0;

export default function CopyRoutesSheet({
  tasks: [{ date: from }],
  onClose,
}: TaskSheetProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const toast = useToast();
  const today = useToday();
  const members = useAppSelector(selectMembersById);
  const [copy] = useApiMutation(routeCopyApi.copy, routeCopyApi.preview);
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const days = likelyDays(from, today);

  async function handleCopy({ to: date }: { to: string }) {
    const driverIds = chosen.map(route => route.driverId);
    await copy({ body: { from, to: date, driverIds } });
    onClose();
    toast({
      message: plural(driverIds.length, {
        one: `Copied 1 route to ${formatDate(date)}`,
        other: count => `Copied ${count} routes to ${formatDate(date)}`,
      }),
      action: {
        label: 'Show',
        onPress: () =>
          navigation.popTo('Tabs', { screen: 'Dispatch', params: { date } }),
      },
    });
  }
  const { control, submit, busy, failure } = useZodForm(
    schema,
    { to: days[0] },
    handleCopy
  );
  const to = dateSchema.safeParse(useWatch({ control, name: 'to' })).data;
  const { data, error, refetch } = useApiQuery(
    routeCopyApi.preview,
    to ? { body: { from, to } } : null
  );
  const preview = to && !error ? data : undefined;
  const chosen = (preview?.routes ?? []).filter(
    route => changesAnything(route) && !unticked[route.driverId]
  );

  function renderRoute(route: RouteCopy) {
    const { driverId, driverName } = route;
    const absence = ABSENCES[route.driver];
    const looks = {
      detail: describeCopy(route),
      leading: <DriverMark driver={members[driverId] ?? null} />,
      aside: absence && <Badge tone="progress" label={absence} />,
    };
    return changesAnything(route) ? (
      <CheckRow
        key={driverId}
        {...looks}
        label={driverName}
        value={!unticked[driverId]}
        onChange={on => setUnticked({ ...unticked, [driverId]: !on })}
      />
    ) : (
      <ListRow key={driverId} {...looks} title={driverName} />
    );
  }

  const label = plural(chosen.length, {
    one: 'Copy 1 route',
    other: count => `Copy ${count} routes`,
  });
  return (
    <FormSheet
      title="Copy routes"
      subtitle={`From ${formatDate(from, 'full')}`}
      action={{ label, busy, disabled: chosen.length === 0, onPress: submit }}
      failure={failure}
      onClose={onClose}
    >
      <SelectField
        pills
        control={control}
        name="to"
        label="To"
        options={days.map(value => ({ value, label: nameDay(value, today) }))}
      />
      <DateField control={control} name="to" label="Date" />
      {!!to && !preview && !error && <LoadingState />}
      {!!to && error && (
        <Banner
          tone="trouble"
          message={errorMessage(error)}
          action={
            error.retryable
              ? { label: 'Try again', onPress: refetch }
              : undefined
          }
        />
      )}
      {preview?.closed && (
        <Banner tone="progress" message="That is one of your closed days" />
      )}
      {preview && <Card rows>{preview.routes.map(renderRoute)}</Card>}
    </FormSheet>
  );
}
