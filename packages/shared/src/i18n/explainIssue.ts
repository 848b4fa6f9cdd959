// Words for a broken rule that has none of its own. Each thread hands them to `z.config`.
import type { z } from 'zod';
import { currentLocale } from './currentLocale';
import { languageOf } from './locales';
import { formatCount } from './numbers';
import { t } from './translate';

type Issue = z.core.$ZodRawIssue;

function explainSize(issue: Issue) {
  if (issue.code === 'too_small' && issue.origin === 'array')
    return t('Send at least {min, number}', { min: Number(issue.minimum) });
  if (issue.code !== 'too_big') return undefined;
  const max = formatCount(Number(issue.maximum));
  if (issue.origin === 'array')
    return t('Send at most {max} at a time', { max });
  return issue.origin === 'string'
    ? t('Use at most {max} characters', { max })
    : t('Enter at most {max}', { max });
}

function explainBriefly(issue: Issue) {
  if (issue.input == null || issue.input === '') return t('Fill this in');
  if (issue.code === 'too_small' && issue.inclusive) {
    const min = Number(issue.minimum);
    return issue.origin === 'string'
      ? t('Use at least {min, number} characters', { min })
      : t('Enter at least {min, number}', { min });
  }
  if (issue.code === 'invalid_value')
    return t('Choose one of these: {values}', {
      values: issue.values.join(', '),
    });
  return t('This is not valid');
}

/** zod's own English names the types at fault, which the API's callers need. */
export const explainIssue = (issue: Issue) =>
  explainSize(issue) ??
  (languageOf(currentLocale()) === 'en' ? undefined : explainBriefly(issue));
