// One piece of work that the server refused, with the reason and what can be done about it.
import { t } from '@vanward/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StoredImage } from '../../../components/files';
import ButtonRow from '../../../components/layout/ButtonRow';
import { Button, Card, ListRow, useConfirm } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { useAppDispatch } from '../../../store/hooks';
import type { WorkEntry } from '../../../store/outbox/entries';
import { discardRefused, resendRefused } from '../../../store/outbox/taps';
import { workWords } from './workWords';

interface RefusedWorkCardProps {
  entry: WorkEntry;
}

export default function RefusedWorkCard({ entry }: RefusedWorkCardProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { title, time } = workWords(
    entry,
    useToday(),
    useOrganisation().timezone
  );
  const discard = () => dispatch(discardRefused(entry));

  const handleDelete = async () => {
    const question = {
      title:
        entry.kind === 'signature'
          ? t('Delete this signature?')
          : t('Delete this photo?'),
      message: t('This device has the only copy.'),
      confirmLabel: t('Delete'),
      destructive: true,
    };
    if (await confirm(question)) await discard();
  };

  return (
    <Card>
      <ListRow
        flush
        icon={CircleAlert}
        tone="trouble"
        title={title}
        detail={`${time} · ${entry.refusal}`}
      />
      {'file' in entry ? (
        <>
          <StoredImage file={entry.file} label={title} />
          <ButtonRow>
            <Button
              variant="dangerTinted"
              label={t('Delete')}
              onPress={handleDelete}
            />
            <Button
              variant="tinted"
              label={t('Try again')}
              onPress={() => dispatch(resendRefused(entry))}
            />
          </ButtonRow>
        </>
      ) : (
        <Button
          variant="secondary"
          label={t('Dismiss', { context: 'refused work' })}
          onPress={discard}
        />
      )}
    </Card>
  );
}
