// Why stops were left out and what would fit them, in a dispatcher's words.
import {
  describeAdjustment,
  formatAmount,
  formatList,
  MAX_ROUTE_STOPS,
  missingSkills,
  openTimesOf,
  secondsLate,
  t,
  toMillis,
  workingDay,
  type LeftOutCause,
  type Load,
  type Moment,
  type Words,
} from '@vanward/shared';
import { isReadyTooLate } from '../plans/setAside';
import type { Workload } from '../plans/workload';
import { loadOfJob, type Job } from '../solving/goods';
import type { LeftOutJob } from './leftOut';

type Setting = Pick<Workload, 'firm' | 'days'> & Moment;

const driversAtWork = ({ days }: Setting) =>
  days.map(day => day.driver).filter(driver => !driver.off);

/** The largest van's limits, and whether the weight fills more of them than the load does. */
function measureAgainstVans({ load, weight }: Load, setting: Setting) {
  const drivers = driversAtWork(setting);
  const [capacity, maxWeight] = (['capacity', 'maxWeight'] as const).map(
    limit => ({
      least: Math.min(...drivers.map(driver => driver[limit] ?? Infinity)),
      most: Math.max(...drivers.map(driver => driver[limit] ?? Infinity)),
    })
  );
  const [overCapacity, overWeight] = [
    load > capacity!.most,
    weight > maxWeight!.most,
  ];
  return {
    fitsNoVan: overCapacity || overWeight,
    byWeight:
      overWeight ||
      (!overCapacity && weight / maxWeight!.least > load / capacity!.least),
  };
}

function whyTooHeavy(job: Job, setting: Setting) {
  const { loadUnit, weightUnit } = setting.firm;
  const amounts = loadOfJob(job);
  const { fitsNoVan, byWeight } = measureAgainstVans(amounts, setting);
  const [load, weight] = [
    formatAmount(amounts.load, loadUnit),
    formatAmount(amounts.weight, weightUnit),
  ];
  if (byWeight)
    return fitsNoVan
      ? t('Its weight of {weight} is too much for any chosen van', { weight })
      : t('No van has room left for its weight of {weight}', { weight });
  return fitsNoVan
    ? t('Its load of {load} is too heavy for any chosen van', { load })
    : t('No van has room left for its load of {load}', { load });
}

function whyNotInWindow(job: Job, setting: Setting) {
  const { nowMs, timezone } = setting;
  if (job.some(task => secondsLate(task, nowMs) > 0))
    return t('Its window has already closed');
  if (job.some(isReadyTooLate))
    return t('Its goods are not ready until its window has closed');
  if (job.some(task => openTimesOf(task) && !task.windowEnd))
    return t('No chosen driver can reach it while its client is open');
  const opensAfterHours = job.some(
    ({ windowStart, date }) =>
      windowStart &&
      driversAtWork(setting).every(
        driver =>
          toMillis(windowStart) >
          (workingDay(driver, date, timezone).endMs ?? Infinity)
      )
  );
  return opensAfterHours
    ? t('Its window opens after working hours end')
    : t('No chosen driver can reach it within its window');
}

/** Names the skills that nobody has, or else those that nobody has together. */
function whoLacks(jobs: Job[], { days }: Setting) {
  const needed = [
    ...new Map(
      jobs
        .flat()
        .flatMap(task => task.skills)
        .map(skill => [skill.toLowerCase(), skill])
    ).values(),
  ];
  const unheld = missingSkills(
    { skills: needed },
    { skills: days.flatMap(day => day.driver.skills) }
  );
  if (unheld.length === 0)
    return t('No chosen driver has all of the skills {skills}', {
      skills: formatList(needed),
    });
  return t(
    '{count, plural, one {No chosen driver has the skill {skills}} other {No chosen driver has the skills {skills}}}',
    { count: unheld.length, skills: formatList(unheld) }
  );
}

export function reasonFor({ tasks, cause }: LeftOutJob, setting: Setting) {
  switch (cause) {
    case 'too_heavy':
      return whyTooHeavy(tasks, setting);
    case 'window':
      return whyNotInWindow(tasks, setting);
    case 'skills':
      return whoLacks([tasks], setting);
    case 'no_hours':
      return tasks.some(task => task.skills.length > 0)
        ? t('No driver with its skills has hours left for it')
        : t('No chosen driver has hours left for it');
    case 'day_too_long':
      return t('It would take a driver past their longest day');
    case 'client_closed':
      return tasks.some(task => openTimesOf(task)?.length === 0)
        ? t('Its client is closed on this day')
        : t('Its client is closed during its window');
    case 'not_ready':
      return t('Its goods are not ready in time for any van');
    case 'day_off':
      return t('Every driver who could do it has the day off');
    case 'no_goods':
      return tasks[0]!.flags.includes('pickup_missed')
        ? t('Its pickup was not made')
        : t('Its goods are with a driver who is not in this plan');
    case 'route_full':
      return t('A route takes up to {max, number} stops', {
        max: MAX_ROUTE_STOPS,
      });
    case 'no_road':
      return t('No road on the map leads there');
  }
}

export function describeRemedy(
  { cause, remedy }: LeftOutJob,
  { firm }: Setting
) {
  if (cause === 'no_road')
    return t('Move its pin to the nearest street, or assign it by hand');
  if (cause === 'no_goods') return t('Assign it by hand, or cancel it');
  if (!remedy) return t('Choose another driver too, or move it to another day');
  const driver = remedy.driver.name;
  const changes = formatList(
    remedy.adjustments.map(found => describeAdjustment(found, firm))
  );
  return changes
    ? t('{driver} could take it with {changes}', { driver, changes })
    : t('{driver} could take it', { driver });
}

function excessOf(jobs: Job[], setting: Setting) {
  const { loadUnit, weightUnit } = setting.firm;
  const sum = (unit: keyof Load) =>
    jobs.reduce((total, job) => total + loadOfJob(job)[unit], 0);
  const [load, weight] = [sum('load'), sum('weight')];
  if (
    measureAgainstVans(
      { load: load / jobs.length, weight: weight / jobs.length },
      setting
    ).byWeight
  )
    return t('{weight} too heavy', {
      weight: formatAmount(weight, weightUnit),
    });
  return loadUnit
    ? t('{load} too many', { load: formatAmount(load, loadUnit) })
    : t('No room for a load of {load, number}', { load });
}

const TITLES: Record<Exclude<LeftOutCause, 'too_heavy' | 'skills'>, Words> = {
  no_hours: () => t('Not enough working hours'),
  day_too_long: () => t('Past the longest day'),
  window: () => t('Cannot be reached in time'),
  client_closed: () => t('The client is closed'),
  not_ready: () => t('Goods not ready in time'),
  day_off: () => t('Needs a driver who is off'),
  no_goods: () => t('No goods to deliver'),
  route_full: () => t('The routes are full'),
  no_road: () => t('Off the roads'),
};

export function titleFor(cause: LeftOutCause, jobs: Job[], setting: Setting) {
  if (cause === 'too_heavy') return excessOf(jobs, setting);
  return cause === 'skills' ? whoLacks(jobs, setting) : TITLES[cause]();
}
