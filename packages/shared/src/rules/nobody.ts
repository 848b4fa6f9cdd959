// Why no driver could be given a task. Automatic dispatch stores the code, so that each dispatcher reads it in their own language.
import { t } from '../i18n/translate';

const NOBODY = {
  no_drivers: () => t('There is no driver to give it to'),
  day_off: () => t('Every driver has this day off'),
  skills_missing: () => t('No driver at work has the skills that it needs'),
  goods_elsewhere: () => t('The driver who has its goods cannot take it'),
  over_capacity: () => t('No van has room for its load'),
  over_weight: () => t('No van can take its weight'),
  no_reloads: () => t('No driver can go back for its goods'),
  not_ready: () => t('The vans left before its goods were ready'),
  client_closed: () => t('The client is closed then'),
  late: () => t('No driver can fit it in without being late'),
  overtime: () => t('No driver has hours left for it'),
  day_too_long: () => t('It would make every driver’s day too long'),
  none_on_shift: () => t('No driver was on shift'),
  not_worked_out: () => t('The best driver could not be worked out'),
};

export type NobodyCode = keyof typeof NOBODY;

/** A code that only a newer server knows is shown as it is. */
export const describeNobody = (code: string) =>
  code in NOBODY ? NOBODY[code as NobodyCode]() : code;
