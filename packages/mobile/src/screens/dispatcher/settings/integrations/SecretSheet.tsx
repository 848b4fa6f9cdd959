// Shows a new secret, the one time that it can be shown.
import Copy from 'lucide-react-native/icons/copy';
import {
  Banner,
  Button,
  FormSheet,
  TextBox,
  useToast,
} from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { useTextScale } from '../../../../theme/textScale';

const WORDS = {
  key: {
    title: 'New API key',
    warning: { message: 'Copy this key now. It is never shown again.' },
    label: 'API key',
    copy: 'Copy key',
    copied: 'Key copied',
    notCopied: 'Select the key and copy it by hand',
  },
  webhook: {
    title: 'Webhook added',
    warning: {
      message: 'Copy this secret now. It is never shown again.',
      detail:
        'The receiver needs it to check that a delivery comes from Vanward.',
    },
    label: 'Signing secret',
    copy: 'Copy secret',
    copied: 'Secret copied',
    notCopied: 'Select the secret and copy it by hand',
  },
};

interface SecretSheetProps {
  of: keyof typeof WORDS;
  secret: string;
  onClose: () => void;
}

const SECRET_LINES = 2;

export default function SecretSheet({ of, secret, onClose }: SecretSheetProps) {
  const { links } = useDevice();
  const toast = useToast();
  const lines = Math.ceil(SECRET_LINES * useTextScale());
  const words = WORDS[of];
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
