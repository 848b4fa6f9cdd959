// Keys, webhooks and deliveries in words.
import {
  formatDateTime,
  plural,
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

export const SCOPE_WORDS: Record<KeyScope, { label: string; reach: string }> = {
  all: {
    label: 'Everything',
    reach: 'For your own software. It can do whatever a dispatcher can.',
  },
  own_tasks: {
    label: 'Its own tasks',
    reach:
      'For a shop that sends you work. It sees no other task, and none of your drivers or clients.',
  },
};

const FAULTS: Record<Exclude<DeliveryFault, 'refused'>, string> = {
  timed_out: 'The receiver did not answer in time',
  unreachable: 'The receiver could not be reached',
  bad_certificate: 'The receiver’s HTTPS certificate is not valid',
  forbidden_address: 'The address leads to a private network',
};

/** Without its scheme, and without any password or query, which may be secret. */
export const shortAddress = ({ url }: Webhook) =>
  url.replace(/^\w+:\/\/([^/]*@)?/, '').replace(/\/?([?#].*)?$/, '');

export const hostOf = (webhook: Webhook) =>
  shortAddress(webhook).replace(/\/.*/, '');

export const describeAudience = ({ keyName }: Webhook) =>
  keyName ? `What the key “${keyName}” can read` : 'Every task';

export const countUndelivered = ({ undelivered }: Webhook) =>
  plural(undelivered, {
    one: '1 change has not been delivered.',
    other: count => `${count} changes have not been delivered.`,
  });

export function webhookStanding(webhook: Webhook): Standing {
  if (webhook.pausedAt)
    return {
      label: 'Paused',
      tone: webhook.failingSince ? 'trouble' : 'neutral',
    };
  return webhook.failingSince
    ? { label: 'Failing', tone: 'progress' }
    : { label: 'Active', tone: 'success' };
}

export function deliveryStanding(
  { delivered, dueAt, tries }: WebhookDelivery,
  { pausedAt }: Webhook
): Standing {
  if (delivered) return { label: 'Delivered', tone: 'success' };
  if (!dueAt) return { label: 'Failed', tone: 'trouble' };
  return tries > 0 && !pausedAt
    ? { label: 'Retrying', tone: 'progress' }
    : { label: 'Waiting', tone: 'neutral' };
}

export function describeTry({ fault, status }: WebhookDelivery) {
  if (fault && fault !== 'refused') return FAULTS[fault];
  if (status === null) return 'Not tried yet';
  return status >= 300 && status < 400
    ? `The receiver answered ${status}, and redirects are not followed`
    : `The receiver answered ${status}`;
}

export const describeFailing = (since: string, timezone: string) =>
  `Every try has failed since ${formatDateTime(since, timezone)}`;

export const deliveryTitle = ({ data }: WebhookDelivery) =>
  typeof data.title === 'string' ? data.title : 'Test';
