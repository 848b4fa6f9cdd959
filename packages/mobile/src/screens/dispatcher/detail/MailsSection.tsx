// The mails and texts to a task's client, and what became of each.
import {
  formatDateTime,
  mailApi,
  t,
  type MessageKind,
  type Task,
} from '@vanward/shared';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Badge, Card, ListRow, UnloadedRow } from '../../../components/ui';
import {
  mailStatusWords,
  reasonFor,
} from '../../../helpers/words/mailStatuses';
import { messageWords } from '../../../helpers/words/messageKinds';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../hooks/useMembership';

interface MailsSectionProps {
  task: Task;
}

/** A mail's outcome does not wake the poll. */
const REFRESH_MS = 5000;

export default function MailsSection({ task }: MailsSectionProps) {
  const { timezone } = useOrganisation();
  const reachable = !!(task.clientEmail || task.clientPhone);
  const { data, error, refetch } = useApiQuery(
    mailApi.listForTask,
    { params: { id: task.id } },
    { everyMs: reachable ? REFRESH_MS : 0 }
  );
  const unloaded = reachable && !data && !!error;
  if (!unloaded && !data?.mails.length) return null;
  return (
    <ScreenSection title={t('Messages to the client')}>
      <Card rows>
        {unloaded && (
          <UnloadedRow
            title={t('The messages could not be loaded')}
            onRetry={refetch}
          />
        )}
        {data?.mails.map(
          ({ id, kind, recipient, byText, status, statusAt }) => {
            const { label, tone } = mailStatusWords()[status];
            const reason = reasonFor(status, byText);
            const facts = `${recipient} · ${formatDateTime(statusAt, timezone)}`;
            return (
              <ListRow
                key={id}
                icon={byText ? MessageSquare : Mail}
                title={messageWords()[kind as MessageKind].title}
                detail={reason ? `${facts}\n${reason}` : facts}
                aside={
                  <Badge
                    label={status === 'address_refused' ? t('Bounced') : label}
                    tone={tone}
                  />
                }
              />
            );
          }
        )}
      </Card>
    </ScreenSection>
  );
}
