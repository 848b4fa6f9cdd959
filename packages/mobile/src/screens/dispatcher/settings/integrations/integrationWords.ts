// Keys, webhooks and deliveries in words.
import {
  formatDateTime,
  t,
  type DeliveryFault,
  type KeyScope,
  type Webhook,
  type WebhookDelivery,
} from '@vanward/shared';
import type { Tone } from '../../../../theme/themes';

interface Standing {
  label: string;
  tone: Tone;
}

export const scopeWords = (): Record<
  KeyScope,
  { label: string; reach: string }
> => ({
  all: {
    label: t('Everything'),
    reach: t('For your own software. It can do whatever a dispatcher can.'),
  },
  own_tasks: {
    label: t('Its own tasks'),
    reach: t(
      'For a shop that sends you work. It sees no other task, and none of your drivers or clients.'
    ),
  },
});

const faultWords = (): Record<Exclude<DeliveryFault, 'refused'>, string> => ({
  timed_out: t('The receiver did not answer in time'),
  unreachable: t('The receiver could not be reached'),
  bad_certificate: t('The receiver’s HTTPS certificate is not valid'),
  forbidden_address: t('The address leads to a private network'),
});

/** Without its scheme, and without any password or query, which may be secret. */
export const shortAddress = ({ url }: Webhook) =>
  url.replace(/^\w+:\/\/([^/]*@)?/, '').replace(/\/?([?#].*)?$/, '');

export const hostOf = (webhook: Webhook) =>
  shortAddress(webhook).replace(/\/.*/, '');

export const describeAudience = ({ keyName }: Webhook) =>
  keyName
    ? t('What the key “{name}” can read', { name: keyName })
    : t('Every task');

export const countUndelivered = ({ undelivered }: Webhook) =>
  t(
    '{count, plural, one {# change has not been delivered.} other {# changes have not been delivered.}}',
    { count: undelivered }
  );

export function webhookStanding(webhook: Webhook): Standing {
  if (webhook.pausedAt)
    return {
      label: t('Paused'),
      tone: webhook.failingSince ? 'trouble' : 'neutral',
    };
  return webhook.failingSince
    ? { label: t('Failing', { context: 'webhook' }), tone: 'progress' }
    : { label: t('Active'), tone: 'success' };
}

export function deliveryStanding(
  { delivered, dueAt, tries }: WebhookDelivery,
  { pausedAt }: Webhook
): Standing {
  if (delivered)
    return { label: t('Delivered', { context: 'webhook' }), tone: 'success' };
  if (!dueAt)
    return { label: t('Failed', { context: 'webhook' }), tone: 'trouble' };
  return tries > 0 && !pausedAt
    ? { label: t('Retrying'), tone: 'progress' }
    : { label: t('Waiting'), tone: 'neutral' };
}

export function describeTry({ fault, status }: WebhookDelivery) {
  if (fault && fault !== 'refused') return faultWords()[fault];
  if (status === null) return t('Not tried yet');
  return status >= 300 && status < 400
    ? t('The receiver answered {status}, and redirects are not followed', {
        status,
      })
    : t('The receiver answered {status}', { status });
}

export const describeFailing = (since: string, timezone: string) =>
  t('Every try has failed since {time}', {
    time: formatDateTime(since, timezone),
  });

export const deliveryTitle = ({ data }: WebhookDelivery) =>
  typeof data.title === 'string' ? data.title : t('Test');
