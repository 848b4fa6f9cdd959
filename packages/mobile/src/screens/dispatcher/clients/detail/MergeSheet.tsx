// Chooses a duplicate, and merges it into the client who stays.
import { clientApi, t, type Client, type ClientDetail } from '@vanward/shared';
import { useState } from 'react';
import { describeClient } from '../../../../components/clients/clientWords';
import { useClientSuggestions } from '../../../../components/clients/useClientSuggestions';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import {
  AppText,
  Banner,
  Card,
  CheckRow,
  FormSheet,
  SearchField,
  useToast,
} from '../../../../components/ui';
import { errorMessage } from '../../../../helpers/words/errorMessage';

interface MergeSheetProps {
  client: ClientDetail;
  onClose: () => void;
}

export default function MergeSheet({ client, onClose }: MergeSheetProps) {
  const write = useClientWrites();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [duplicate, setDuplicate] = useState<Client | undefined>(
    client.lookalikes[0]
  );
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { clients, current, error } = useClientSuggestions(typed);
  const offered = (typed.trim() ? clients : client.lookalikes).filter(
    ({ id }) => id !== client.id
  );
  const choices =
    duplicate && !offered.some(({ id }) => id === duplicate.id)
      ? [duplicate, ...offered]
      : offered;

  async function merge({ id, name }: Client) {
    setBusy(true);
    try {
      await write(clientApi.merge, {
        params: { id: client.id },
        body: { duplicateId: id },
      });
      toast({
        message: t('Merged {duplicate} into {client}', {
          duplicate: name,
          client: client.name,
        }),
      });
      onClose();
    } catch (refusal) {
      setFailure(errorMessage(refusal));
      setBusy(false);
    }
  }

  return (
    <FormSheet
      title={t('Merge into {client}', { client: client.name })}
      subtitle={describeClient(client)}
      failure={failure}
      action={{
        label: t('Merge'),
        busy,
        disabled: !duplicate,
        onPress: () => merge(duplicate!),
      }}
      onClose={onClose}
    >
      <SearchField
        label={t('Find the duplicate')}
        value={typed}
        onChangeText={setTyped}
      />
      {current && offered.length === 0 && (
        <Banner
          tone={error ? 'trouble' : 'neutral'}
          message={error ? errorMessage(error) : t('No client matches')}
        />
      )}
      {choices.length > 0 && (
        <Card rows>
          {choices.map(other => (
            <CheckRow
              key={other.id}
              label={other.name}
              detail={describeClient(other)}
              value={other.id === duplicate?.id}
              onChange={on => setDuplicate(on ? other : undefined)}
            />
          ))}
        </Card>
      )}
      <AppText tone="neutral">
        {t(
          '{client} keeps their name, number and address, and takes over the duplicate’s tasks, visits, standing orders and note. The duplicate leaves the list. This cannot be undone.',
          { client: client.name }
        )}
      </AppText>
    </FormSheet>
  );
}
