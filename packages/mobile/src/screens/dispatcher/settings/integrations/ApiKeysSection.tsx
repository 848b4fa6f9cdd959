// The keys with which the firm's own software calls the API.
import { apiKeyApi, dateIn, formatDate, type ApiKey } from '@vanward/shared';
import KeySquare from 'lucide-react-native/icons/key-square';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Button,
  Card,
  ErrorState,
  ListRow,
  useConfirm,
} from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import ApiKeySheet from './ApiKeySheet';
import { SCOPE_WORDS } from './integrationWords';

export default function ApiKeysSection() {
  const { timezone } = useOrganisation();
  const { data, error, refetch } = useFocusedQuery(apiKeyApi.list, {});
  const [revoke] = useApiMutation(apiKeyApi.revoke, apiKeyApi.list);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [creating, setCreating] = useState(false);

  const handleRevoke = async ({ id, name }: ApiKey) => {
    const sure = await confirm({
      title: `Revoke “${name}”?`,
      message:
        'Software that uses this key stops working at once, and any webhook tied to it is deleted. Its tasks stay.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (sure) await attempt(() => revoke({ params: { id } }), 'Key revoked');
  };
  return (
    <ScreenSection
      title="API keys"
      note="A key lets your own software do whatever a dispatcher can, or a shop send and follow its own tasks. It works for as long as its maker is an admin."
    >
      <Card rows>
        {!data && error && (
          <ErrorState
            title="The keys could not be loaded"
            error={error}
            onRetry={refetch}
          />
        )}
        {data?.keys.map(key => (
          <ListRow
            key={key.id}
            icon={key.scope === 'all' ? KeySquare : Store}
            title={key.name}
            detail={`${SCOPE_WORDS[key.scope].label} · Ends in ${key.hint}\nMade by ${key.madeBy} on ${formatDate(dateIn(key.createdAt, timezone), 'shortWithYear')}`}
            aside={
              <Button
                variant="secondary"
                label="Revoke"
                aria-label={`Revoke ${key.name}`}
                onPress={() => handleRevoke(key)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title="New API key"
          trailing={null}
          onPress={() => setCreating(true)}
        />
      </Card>
      {creating && <ApiKeySheet onClose={() => setCreating(false)} />}
    </ScreenSection>
  );
}
