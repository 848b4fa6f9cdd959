// Gives a driver a day off or other hours, for one date or a run of them.
import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  dateSchema,
  daysBetween,
  driverOn,
  formatDate,
  t,
  teamApi,
  withError,
  type DayException,
} from '@vanward/shared';
import { z } from 'zod';
import {
  DateField,
  SaveSheet,
  SwitchField,
  useZodForm,
} from '../../../../components/forms';
import { Banner, useToast } from '../../../../components/ui';
import { isEqual } from '../../../../helpers/differences';
import { useHttp } from '../../../../hooks/server/useHttp';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { describeHours, describeLimits } from '../profile/profileWords';
import type { DriverSheetProps } from '../useMemberUpdate';
import { dayHoursSchema, dayHoursValues } from './dayHours';
import DayHoursFields from './DayHoursFields';

interface DateSheetProps extends DriverSheetProps {
  date: string;
  openTaskCount: number;
}

const MOST_DAYS = 62;

const schema = z
  .object({
    hours: dayHoursSchema,
    keepsLimits: z.boolean(),
    first: dateSchema,
    last: dateSchema,
  })
  .refine(
    ({ first, last }) => last >= first && daysBetween(first, last) < MOST_DAYS,
    {
      path: ['last'],
      ...withError('Choose this day, or one of the {count} after it', {
        count: MOST_DAYS - 1,
      }),
    }
  );

/** Such as a plan's remedy sets for one day. */
const limitsIn = ({
  off: _off,
  workHours: _hours,
  ...limits
}: DayException = {}) => limits;

export default function DateSheet({
  driver,
  date,
  openTaskCount,
  onClose,
}: DateSheetProps) {
  const http = useHttp();
  const navigation = useNavigation<DispatcherNavigation>();
  const toast = useToast();
  const units = useOrganisation();
  const usualOn = (day: string) => driverOn({ ...driver, days: {} }, day);
  const [usual, actual] = [usualOn(date), driverOn(driver, date)];

  async function save({ hours, keepsLimits, last }: z.output<typeof schema>) {
    for (let day = date; day <= last; day = addDays(day, 1)) {
      // Other hours for a fortnight do not make its weekends working days.
      if (hours && day !== date && driverOn(driver, day).off) continue;
      const stored = driver.days[day];
      const staysOff = !hours && usualOn(day).off;
      const body = {
        ...(keepsLimits && !staysOff && limitsIn(stored)),
        ...hours,
      };
      const params = { id: driver.id, date: day };
      if (isEqual(body, stored ?? {})) continue;
      if (isEqual(body, {})) await http.call(teamApi.clearDay, { params });
      else await http.call(teamApi.setDay, { params, body });
    }
    onClose();
    if (hours?.off && openTaskCount > 0)
      toast({
        tone: 'progress',
        message: t(
          '{count, plural, one {{driver} is off, but still has # task} other {{driver} is off, but still has # tasks}}',
          { count: openTaskCount, driver: driver.name }
        ),
        action: { label: t('Go to Dispatch'), onPress: handleShowRoute },
      });
  }
  const { control, ...saving } = useZodForm(
    schema,
    {
      hours: dayHoursValues(driver.days[date], usual.workHours),
      keepsLimits: true,
      first: date,
      last: date,
    },
    save
  );

  function handleShowRoute() {
    onClose();
    navigation.navigate('Tabs', {
      screen: 'Dispatch',
      params: { date, driverId: driver.id },
    });
  }
  return (
    <SaveSheet
      title={formatDate(date, 'full')}
      subtitle={driver.name}
      saving={saving}
      onClose={onClose}
    >
      <DayHoursFields
        control={control}
        name="hours"
        label={t('Hours')}
        hint={
          usual.off
            ? t('Usually a day off')
            : t('Usually: {hours}', { hours: describeHours(usual) })
        }
      />
      <DateField
        control={control}
        name="last"
        label={t('Last day')}
        hint={t('Choose a later one for a holiday or sick leave.')}
      />
      {!isEqual(limitsIn(driver.days[date]), {}) && (
        <SwitchField
          control={control}
          name="keepsLimits"
          label={t('Keep this day’s own limits')}
          hint={[describeLimits(actual, units), ...actual.skills].join(' · ')}
        />
      )}
      {openTaskCount > 0 && (
        <Banner
          tone="neutral"
          message={t(
            '{count, plural, one {They have # open task that day} other {They have # open tasks that day}}',
            { count: openTaskCount }
          )}
          detail={t('A day off moves no task.')}
          action={
            saving.dirty
              ? undefined
              : { label: t('Show'), onPress: handleShowRoute }
          }
        />
      )}
    </SaveSheet>
  );
}
