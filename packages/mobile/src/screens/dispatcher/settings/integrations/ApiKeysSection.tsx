// The keys with which the firm's own software calls the API.
import { apiKeyApi, dateIn, formatDate, t, type ApiKey } from '@vanward/shared';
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
import { scopeWords } from './integrationWords';

function describeKey(
  { scope, hint, madeBy, createdAt }: ApiKey,
  timezone: string
) {
  const ending = t('Ends in {characters}', { characters: hint });
  const origin = t('Made by {member} on {date}', {
    member: madeBy,
    date: formatDate(dateIn(createdAt, timezone), 'shortWithYear'),
  });
  return `${scopeWords()[scope].label} · ${ending}\n${origin}`;
}

export default function ApiKeysSection() {
  const { timezone } = useOrganisation();
  const { data, error, refetch } = useFocusedQuery(apiKeyApi.list, {});
  const [revoke] = useApiMutation(apiKeyApi.revoke, apiKeyApi.list);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [creating, setCreating] = useState(false);

  const handleRevoke = async ({ id, name }: ApiKey) => {
    const sure = await confirm({
      title: t('Revoke “{name}”?', { name }),
      message: t(
        'Software that uses this key stops working at once, and any webhook tied to it is deleted. Its tasks stay.'
      ),
      confirmLabel: t('Revoke'),
      destructive: true,
    });
    if (sure) await attempt(() => revoke({ params: { id } }), t('Key revoked'));
  };
  return (
    <ScreenSection
      title={t('API keys')}
      note={t(
        'A key lets your own software do whatever a dispatcher can, or a shop send and follow its own tasks. It works for as long as its maker is an admin.'
      )}
    >
      <Card rows>
        {!data && error && (
          <ErrorState
            title={t('The keys could not be loaded')}
            error={error}
            onRetry={refetch}
          />
        )}
        {data?.keys.map(key => (
          <ListRow
            key={key.id}
            icon={key.scope === 'all' ? KeySquare : Store}
            title={key.name}
            detail={describeKey(key, timezone)}
            aside={
              <Button
                variant="secondary"
                label={t('Revoke')}
                aria-label={t('Revoke {name}', { name: key.name })}
                onPress={() => handleRevoke(key)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('New API key')}
          trailing={null}
          onPress={() => setCreating(true)}
        />
      </Card>
      {creating && <ApiKeySheet onClose={() => setCreating(false)} />}
    </ScreenSection>
  );
}
