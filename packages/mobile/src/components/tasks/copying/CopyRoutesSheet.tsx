// Copies a day's routes to another day, having shown what that will do.
import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  dateSchema,
  daysBetween,
  formatDate,
  routeCopyApi,
  t,
  type RouteCopy,
} from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { nameDay } from '../../../helpers/words/nameDay';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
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
import {
  useTaskActions,
  type TaskActions,
  type TaskSheetProps,
} from '../taskActions';
import { absenceLabels, describeCopy } from './copyWords';

const schema = z.object({ to: dateSchema });

/** The next working day and the next of the same weekday, of those that are not over. */
function likelyDays(from: string, { today, workDayFrom }: TaskActions) {
  const days = Math.max(1, daysBetween(from, today));
  const sameWeekday = addDays(from, 7 * Math.ceil(days / 7));
  return [...new Set([workDayFrom(addDays(from, days)), sameWeekday])];
}

const changesAnything = ({ copied, placed }: RouteCopy) => copied + placed > 0;

export default function CopyRoutesSheet({
  tasks: [{ date: from }],
  onClose,
}: TaskSheetProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const toast = useToast();
  const members = useAppSelector(selectMembersById);
  const [copy] = useApiMutation(routeCopyApi.copy, routeCopyApi.preview);
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const actions = useTaskActions();
  const { today } = actions;
  const days = likelyDays(from, actions);

  async function handleCopy({ to: date }: { to: string }) {
    const driverIds = chosen.map(route => route.driverId);
    await copy({ body: { from, to: date, driverIds } });
    onClose();
    toast({
      message: t(
        '{count, plural, one {Copied # route to {date}} other {Copied # routes to {date}}}',
        { count: driverIds.length, date: formatDate(date) }
      ),
      action: {
        label: t('Show'),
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
    const absence = absenceLabels()[route.driver];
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

  const label =
    chosen.length === 0
      ? t('Copy routes')
      : t('{count, plural, one {Copy # route} other {Copy # routes}}', {
          count: chosen.length,
        });
  return (
    <FormSheet
      title={t('Copy routes')}
      subtitle={t('From {date}', {
        date: formatDate(from, 'full'),
        context: 'the day to copy from',
      })}
      action={{ label, busy, disabled: chosen.length === 0, onPress: submit }}
      failure={failure}
      onClose={onClose}
    >
      <SelectField
        pills
        control={control}
        name="to"
        label={t('To', { context: 'the day to copy to' })}
        options={days.map(value => ({ value, label: nameDay(value, today) }))}
      />
      <DateField control={control} name="to" label={t('Date')} />
      {!!to && !preview && !error && <LoadingState />}
      {!!to && error && (
        <Banner
          tone="trouble"
          message={errorMessage(error)}
          action={
            error.retryable
              ? { label: t('Try again'), onPress: refetch }
              : undefined
          }
        />
      )}
      {preview?.closed && (
        <Banner
          tone="progress"
          message={t('That is one of your closed days')}
        />
      )}
      {preview && <Card rows>{preview.routes.map(renderRoute)}</Card>}
    </FormSheet>
  );
}
