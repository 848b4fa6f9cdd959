// Offers to remember a pin that was placed by hand, or to forget the one that an address is given.
import { geocodeApi, haversineM, pinApi, t } from '@vanward/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettled } from '../../hooks/useSettled';
import { Banner } from '../ui';
import type { AddressValue } from './addressValue';

interface PinMemoryProps {
  value: AddressValue;
}

const TYPING_PAUSE_MS = 300;
const SAME_PIN_M = 1;

export default function PinMemory({ value: { text, pin } }: PinMemoryProps) {
  const attempt = useAttempt();
  const [remember] = useApiMutation(pinApi.remember, geocodeApi.verdict);
  const [forget] = useApiMutation(pinApi.forget, geocodeApi.verdict);
  const address = useSettled(text, TYPING_PAUSE_MS);
  const hasWords = /[^\d\s.,+-]/.test(address);
  const { data } = useApiQuery(
    geocodeApi.verdict,
    pin && hasWords ? { body: { query: address } } : null
  );
  if (!pin || !data || address !== text) return null;

  const { lat, lng } = pin;
  const { result } = data;
  const key = result && haversineM(result, pin) < SAME_PIN_M && result.pinKey;
  if (key)
    return (
      <Banner
        tone="neutral"
        icon={BookmarkCheck}
        message={t('This pin is remembered')}
        detail={t('New tasks at this address get it.')}
        action={{
          label: t('Forget'),
          onPress: () => attempt(() => forget({ params: { key } })),
        }}
      />
    );
  if (pin.source !== 'manual') return null;
  return (
    <Banner
      tone="neutral"
      icon={Bookmark}
      message={t('This pin is for this task only')}
      detail={t('Remember it, and new tasks at this address get it too.')}
      action={{
        label: t('Remember', { context: 'pin' }),
        onPress: () => attempt(() => remember({ body: { address, lat, lng } })),
      }}
    />
  );
}
