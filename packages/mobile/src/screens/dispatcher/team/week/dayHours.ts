// One day's hours as a form holds them, whether for a weekday or for a date.
import {
  driverProfileSchema,
  formatWeekday,
  t,
  weekdaysInOrder,
  type DayException,
  type Member,
} from '@vanward/shared';
import { z } from 'zod';
import { describeHours } from '../profile/profileWords';

export const USUAL_HOURS = { start: '08:00', end: '17:00' };

/** Hours that are out of sight are not checked. */
export const dayHoursSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('hours'),
      workHours: driverProfileSchema.shape.workHours.unwrap(),
    }),
    z.object({
      kind: z.enum(['usual', 'off']),
      workHours: z.custom<typeof USUAL_HOURS>(),
    }),
  ])
  .transform(
    ({
      kind,
      workHours,
    }): Pick<DayException, 'off' | 'workHours'> | undefined => {
      if (kind === 'usual') return undefined;
      return kind === 'off' ? { off: true } : { workHours };
    }
  );

export function dayHoursValues(
  own: DayException | undefined,
  usual: Member['workHours']
): z.input<typeof dayHoursSchema> {
  const workHours = own?.workHours ?? usual ?? USUAL_HOURS;
  if (own?.off) return { kind: 'off', workHours };
  return { kind: own?.workHours ? 'hours' : 'usual', workHours };
}

export function describeWeekdays(driver: Member) {
  const days = weekdaysInOrder().flatMap(weekday => {
    const [own, name] = [driver.weekdays[weekday], formatWeekday(weekday)];
    if (!own) return [];
    return own.off
      ? t('{weekday} off', { weekday: name })
      : `${name} ${describeHours({ ...driver, ...own })}`;
  });
  return days.join(' · ') || t('The same every day');
}
