// Tells the client what they are signing for: the items, and the money that they paid.
import { describeOutcome, outcomeOf, type Task } from '@vanward/shared';
import { AppText } from '../../../components/ui';
import { reportOf } from '../../../helpers/outcomeDraft';
import { useOrganisation } from '../../../hooks/useMembership';
import { TIGHT_GROWTH } from '../../../theme/tokens';
import { useDraft } from '../finish/useDraft';

interface SignedForProps {
  task: Task;
}

export default function SignedFor({ task }: SignedForProps) {
  const { currency } = useOrganisation();
  const outcome = outcomeOf(
    task,
    'complete',
    reportOf(task, useDraft(task).draft, currency)
  );
  // A long order is cut short, so what differs from it comes first.
  outcome.items.sort((a, b) => Number(!a.reason) - Number(!b.reason));
  const facts = describeOutcome(outcome, currency);
  const lines = [facts.collected, facts.items].filter(
    parts => parts.length > 0
  );
  if (lines.length === 0) return null;
  return (
    <AppText numberOfLines={4} maxFontSizeMultiplier={TIGHT_GROWTH}>
      {lines.map(parts => parts.join(', ')).join('\n')}
    </AppText>
  );
}
