// The mails to a task's client, and what became of each.
import {
  formatDateTime,
  mailApi,
  type MailKind,
  type Task,
} from '@vanward/shared';
import Mail from 'lucide-react-native/icons/mail';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Badge, Card, ListRow } from '../../../components/ui';
import { MAIL_STATUS_WORDS } from '../../../helpers/words/mailStatuses';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../hooks/useMembership';

interface MailsSectionProps {
  task: Task;
}

/** A mail's outcome does not wake the poll. */
const REFRESH_MS = 5000;

const TITLES: Record<MailKind, string> = {
  invite: 'Invite',
  webhook_paused: 'Webhook paused',
  on_the_way: 'On the way',
};

export default function MailsSection({ task }: MailsSectionProps) {
  const { timezone } = useOrganisation();
  const { data } = useApiQuery(
    mailApi.listForTask,
    { params: { id: task.id } },
    { everyMs: task.clientEmail ? REFRESH_MS : 0 }
  );
  if (!data?.mails.length) return null;
  return (
    <ScreenSection title="Mail to the client">
      <Card rows>
        {data.mails.map(({ id, kind, recipient, status, statusAt }) => {
          const { reason, ...badge } = MAIL_STATUS_WORDS[status];
          const facts = `${recipient} · ${formatDateTime(statusAt, timezone)}`;
          return (
            <ListRow
              key={id}
              icon={Mail}
              title={TITLES[kind]}
              detail={reason ? `${facts}\n${reason}` : facts}
              aside={<Badge {...badge} />}
            />
          );
        })}
      </Card>
    </ScreenSection>
  );
}
