// What the driver records at a stop. Photos can be added after it has ended too.
import { isOpen, listOutcomeFacts, t, type Task } from '@vanward/shared';
import { StyleSheet } from 'react-native';
import NoteField from '../../../components/door/NoteField';
import OutcomeFacts from '../../../components/door/OutcomeFacts';
import { StoredImage } from '../../../components/files';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card } from '../../../components/ui';
import { PAPER } from '../../../device/common/signature';
import { useOrganisation } from '../../../hooks/useMembership';
import { useDraft } from '../finish/useDraft';
import PhotoFields from './PhotoFields';
import { useProof } from './useProof';

interface ProofSectionProps {
  task: Task;
}

export default function ProofSection({ task }: ProofSectionProps) {
  const { signature } = useProof(task);
  const form = useDraft(task);
  const facts = listOutcomeFacts(task.outcome, useOrganisation().currency);

  return (
    <ScreenSection title={t('Proof')}>
      {facts.length > 0 && (
        <Card>
          <OutcomeFacts facts={facts} />
        </Card>
      )}
      {signature && (
        <StoredImage
          file={signature.file}
          label={
            task.signerName
              ? t('Signature of {name}', { name: task.signerName })
              : t('Signature of the client')
          }
          resizeMode="contain"
          style={styles.signature}
        />
      )}
      <PhotoFields task={task} />
      {isOpen(task.state) && (
        <NoteField
          {...form}
          variant="secondary"
          hint={t('It goes to dispatch when you complete or fail this stop.')}
        />
      )}
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  signature: { width: '100%', height: 140, backgroundColor: PAPER },
});
