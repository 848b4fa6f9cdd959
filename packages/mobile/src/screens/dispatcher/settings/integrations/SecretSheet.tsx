// Shows a new secret, the one time that it can be shown.
import Copy from 'lucide-react-native/icons/copy';
import { t } from '@vanward/shared';
import {
  Banner,
  Button,
  FormSheet,
  TextBox,
  useToast,
} from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { useTextScale } from '../../../../theme/textScale';

const secretWords = () => ({
  key: {
    title: t('New API key'),
    warning: { message: t('Copy this key now. It is never shown again.') },
    label: t('API key'),
    copy: t('Copy key'),
    copied: t('Key copied'),
    notCopied: t('Select the key and copy it by hand'),
  },
  webhook: {
    title: t('Webhook added'),
    warning: {
      message: t('Copy this secret now. It is never shown again.'),
      detail: t(
        'The receiver needs it to check that a delivery comes from Vanward.'
      ),
    },
    label: t('Signing secret'),
    copy: t('Copy secret'),
    copied: t('Secret copied'),
    notCopied: t('Select the secret and copy it by hand'),
  },
});

interface SecretSheetProps {
  of: 'key' | 'webhook';
  secret: string;
  onClose: () => void;
}

const SECRET_LINES = 2;

export default function SecretSheet({ of, secret, onClose }: SecretSheetProps) {
  const { links } = useDevice();
  const toast = useToast();
  const lines = Math.ceil(SECRET_LINES * useTextScale());
  const words = secretWords()[of];
  const handleCopy = async () =>
    toast(
      (await links.copy(secret))
        ? { message: words.copied }
        : { message: words.notCopied, tone: 'trouble' }
    );
  return (
    <FormSheet title={words.title} onClose={onClose}>
      <Banner tone="progress" {...words.warning} />
      <TextBox
        label={words.label}
        value={secret}
        readOnly
        autoFocus
        selectTextOnFocus
        multiline
        numberOfLines={lines}
      />
      <Button large icon={Copy} label={words.copy} onPress={handleCopy} />
    </FormSheet>
  );
}
