// Says so when the organisation's daily allowance of messages will not cover its work.
import {
  formatCount,
  formatDateTime,
  messagesPerStop,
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

const ADVICE =
  'Whoever runs your server can raise the limit with MAILS_PER_DAY.';

export default function AllowanceBanner({
  allowance,
  toSend = 0,
  stops = 0,
}: AllowanceBannerProps) {
  const organisation = useOrganisation();
  const { left, refillsAt } = allowance;
  const perDay = formatCount(allowance.perDay);
  const needed = stops * messagesPerStop(organisation);
  const detail = [
    refillsAt &&
      `The allowance refills on ${formatDateTime(refillsAt, organisation.timezone)}.`,
    ADVICE,
  ]
    .filter(Boolean)
    .join(' ');

  if (left === 0)
    return (
      <Banner
        tone="trouble"
        message={`Your daily allowance of ${perDay} messages is used up`}
        detail={detail}
      />
    );
  if (toSend > left)
    return (
      <Banner
        tone="trouble"
        message={`Your daily allowance covers only the earliest ${formatCount(left)} of these ${formatCount(toSend)} clients`}
        detail={detail}
      />
    );
  if (needed <= allowance.perDay) return null;
  return (
    <Banner
      tone="progress"
      message={`With its automatic messages this day needs about ${formatCount(needed)}, and your daily allowance is ${perDay}`}
      detail={ADVICE}
    />
  );
}
