// Says so when the organisation's daily allowance of messages will not cover its work.
import {
  formatDateTime,
  messagesPerStop,
  t,
  type Allowance,
} from '@vanward/shared';
import { useOrganisation } from '../../hooks/useMembership';
import { Banner } from '../ui';

interface AllowanceBannerProps {
  allowance: Allowance;
  /** Messages that are about to go. */
  toSend?: number;
  /** One day's stops whose clients get messages. */
  stops?: number;
}

export default function AllowanceBanner({
  allowance,
  toSend = 0,
  stops = 0,
}: AllowanceBannerProps) {
  const organisation = useOrganisation();
  const { left, perDay, refillsAt } = allowance;
  const advice = t(
    'Whoever runs your server can raise the limit with MAILS_PER_DAY.'
  );
  const needed = stops * messagesPerStop(organisation);
  const detail = [
    refillsAt &&
      t('The allowance refills on {dateAndTime}.', {
        dateAndTime: formatDateTime(refillsAt, organisation.timezone),
      }),
    advice,
  ]
    .filter(Boolean)
    .join(' ');

  if (left === 0)
    return (
      <Banner
        tone="trouble"
        message={t(
          '{perDay, plural, one {Your daily allowance of # message is used up} other {Your daily allowance of # messages is used up}}',
          { perDay }
        )}
        detail={detail}
      />
    );
  if (toSend > left)
    return (
      <Banner
        tone="trouble"
        message={t(
          'Your daily allowance covers only the earliest {covered, number} of these {total, number} clients',
          { covered: left, total: toSend }
        )}
        detail={detail}
      />
    );
  if (needed <= perDay) return null;
  return (
    <Banner
      tone="progress"
      message={t(
        'With its automatic messages this day needs about {needed, number}, and your daily allowance is {perDay, number}',
        { needed, perDay }
      )}
      detail={advice}
    />
  );
}
