// The task's documents, and the buttons that add more.
import { formatBytes, MAX_DOCUMENTS, MAX_FILE_BYTES, t } from '@vanward/shared';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { DocumentRow } from '../../../../components/files';
import {
  FailureBanner,
  FieldRow,
  FormSection,
} from '../../../../components/forms';
import { Button, Card, IconButton } from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import AttachmentRow from './AttachmentRow';
import type { Documents } from '../form/useDocuments';

interface AttachSectionProps {
  documents: Documents;
  saving: boolean;
}

const describeFileLimits = () =>
  t('Up to {max, number} PDFs or images, {size} each', {
    max: MAX_DOCUMENTS,
    size: formatBytes(MAX_FILE_BYTES),
  });

export default function AttachSection({
  documents,
  saving,
}: AttachSectionProps) {
  const { kept, attachments, refusals, add, remove } = documents;
  const { pickers } = useDevice();
  const removeButton = (id: string, fileName: string) => (
    <IconButton
      icon={X}
      label={t('Remove {file}', { file: fileName })}
      disabled={saving}
      onPress={() => remove(id)}
    />
  );
  return (
    <FormSection title={t('Documents')} aside={describeFileLimits()}>
      {kept.length + attachments.length > 0 && (
        <Card rows>
          {kept.map(document => (
            <DocumentRow
              key={document.id}
              document={document}
              action={removeButton(document.id, document.fileName)}
            />
          ))}
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              action={removeButton(attachment.id, attachment.file.fileName)}
            />
          ))}
        </Card>
      )}
      <FailureBanner failure={refusals.join('\n')} />
      <FieldRow leastWidth={180}>
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('Attach files')}
          disabled={saving}
          onPress={() => pickers.documents().then(add)}
        />
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t('Add photos')}
          disabled={saving}
          onPress={() => pickers.images().then(add)}
        />
      </FieldRow>
    </FormSection>
  );
}
