// The reasons offered to a driver who fails a stop.
// A usual one is stored in English, so that it counts as one reason and each reader gets it in their own language.
import type { Organisation } from '../../api/people/organisations';
import { inLocale, perLocale } from '../../i18n/currentLocale';
import { DEFAULT_LOCALE } from '../../i18n/locales';
import { t } from '../../i18n/translate';

type Firm = Pick<Organisation, 'failReasons'>;

const usualLabels = perLocale(() => [
  t('Nobody there'),
  t('Business closed'),
  t('Refused by client'),
  t('Wrong address'),
  t('No access'),
  t('Goods damaged'),
  t('Goods not ready'),
  t('Out of time'),
]);

const storedLabels = () => inLocale(DEFAULT_LOCALE, usualLabels);

export const failReasonsOf = ({ failReasons }: Firm) =>
  failReasons.length > 0
    ? failReasons
    : usualLabels().map(label => ({ label, photoRequired: false }));

/** A sentence that merely opens with a label's words is its writer's own, and half of it cannot be translated. */
const beginsWith = (reason: string, label: string) =>
  reason.toLowerCase().startsWith(label.toLowerCase()) &&
  /^\s*($|[.,:;!(–-])/.test(reason.slice(label.length));

/** Whatever was typed after the label stays as it is. */
function swapLabel(reason: string, from: string[], to: string[]) {
  const index = from.findIndex(label => beginsWith(reason, label));
  return index < 0 || from[index] === to[index]
    ? reason
    : to[index]! + reason.slice(from[index]!.length);
}

/** What to send for a reason that was chosen or typed. A firm's own reasons are sent as they are. */
export const storedFailReason = (typed: string, { failReasons }: Firm) =>
  failReasons.length > 0
    ? typed
    : swapLabel(typed, usualLabels(), storedLabels());

/** A stored reason as the reader should see it. Empty for none. */
export const describeFailReason = (stored?: string | null) =>
  swapLabel(stored ?? '', storedLabels(), usualLabels());
