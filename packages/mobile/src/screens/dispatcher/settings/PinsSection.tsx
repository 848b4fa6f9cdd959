// The way to the remembered pins, once the organisation has any.
import { formatCount, pinApi, t } from '@vanward/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import RememberedPinsSheet from '../../../components/address/RememberedPinsSheet';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useIsFocused } from '@react-navigation/native';

export default function PinsSection() {
  // Settings stays mounted while pins are remembered elsewhere, so it counts them at each visit.
  const { data, error } = useApiQuery(
    pinApi.list,
    useIsFocused() ? { query: { q: '' } } : null,
    { keepPrevious: true }
  );
  const [open, setOpen] = useState(false);
  // If they could not be counted, the sheet says so.
  if (!data?.total && !error && !open) return null;
  return (
    <ScreenSection title={t('Addresses')}>
      <Card rows>
        <ListRow
          icon={Bookmark}
          title={t('Remembered pins')}
          value={data && formatCount(data.total)}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && <RememberedPinsSheet onClose={() => setOpen(false)} />}
    </ScreenSection>
  );
}
