// The logo and phone number on a client's page, and whether it shows the proof.
import { t } from '@vanward/shared';
import ImageIcon from 'lucide-react-native/icons/image';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeviceFile } from '../../../../components/files/useDeviceFile';
import ScreenSection from '../../../../components/layout/ScreenSection';
import FirmLogo from '../../../../components/organisation/FirmLogo';
import { Card, ListRow, SwitchRow } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';
import PhoneSheet from './PhoneSheet';
import { useLogo } from './useLogo';

export default function ClientPageSection() {
  const { phone, logoStorageKey, showProofToClients } = useOrganisation();
  const update = useOrganisationUpdate();
  const attempt = useAttempt();
  const logo = useLogo();
  const { copy } = useDeviceFile(
    logoStorageKey ? { storageKey: logoStorageKey, mime: 'image/png' } : null
  );
  const [editingPhone, setEditingPhone] = useState(false);
  return (
    <ScreenSection
      title={t('The client’s page')}
      note={t('Your name, logo and phone number are on each mail too.')}
    >
      <Card rows>
        <ListRow
          icon={ImageIcon}
          title={t('Logo')}
          detail={t('A PNG, JPEG or WebP image')}
          value={logoStorageKey ? undefined : t('None', { context: 'logo' })}
          aside={copy && <FirmLogo uri={copy.uri} height={28} />}
          onPress={() => attempt(logo.choose)}
        />
        {logoStorageKey && (
          <ListRow
            icon={Trash}
            tone="trouble"
            title={t('Remove the logo')}
            trailing={null}
            onPress={() => attempt(logo.remove)}
          />
        )}
        <ListRow
          icon={Phone}
          title={t('Phone number')}
          value={phone || t('None', { context: 'phone number' })}
          onPress={() => setEditingPhone(true)}
        />
        <SwitchRow
          icon={PackageCheck}
          label={t('Show items and photos')}
          detail={t(
            'Once a task is completed. Notes, checklists and money never show.'
          )}
          value={showProofToClients}
          onChange={shown =>
            attempt(() => update({ showProofToClients: shown }))
          }
        />
      </Card>
      {editingPhone && <PhoneSheet onClose={() => setEditingPhone(false)} />}
    </ScreenSection>
  );
}
