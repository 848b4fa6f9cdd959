// The settings that an admin makes for the whole organisation.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import ScreenSection from '../../../components/layout/ScreenSection';
import { unitNames } from '../../../components/organisation/OrganisationFields';
import { Card, ListRow } from '../../../components/ui';
import { nameLocale } from '../../../helpers/words/localeOptions';
import { zoneCity } from '../../../helpers/words/zoneCity';
import { useOrganisation } from '../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import OrganisationSheet from './OrganisationSheet';

export default function OrganisationSection() {
  const organisation = useOrganisation();
  const navigation = useNavigation<DispatcherNavigation>();
  const [editing, setEditing] = useState(false);
  const handleEdit = () => setEditing(true);
  return (
    <ScreenSection title={t('Organisation')}>
      <Card rows>
        <ListRow
          icon={Building2}
          title={t('Name')}
          value={organisation.name}
          onPress={handleEdit}
        />
        <ListRow
          icon={Globe}
          title={t('Time zone')}
          value={zoneCity(organisation.timezone)}
          onPress={handleEdit}
        />
        <ListRow
          icon={Ruler}
          title={t('Distance unit')}
          value={unitNames()[organisation.distanceUnit]}
          onPress={handleEdit}
        />
        <ListRow
          icon={Languages}
          title={t('Clients’ language')}
          value={nameLocale(organisation.locale)}
          onPress={handleEdit}
        />
        <ListRow
          icon={Mail}
          title={t('Messages and tracking')}
          detail={t(
            'What clients are told, and the logo and phone number on their page'
          )}
          onPress={() => navigation.navigate('MessageSettings')}
        />
      </Card>
      {editing && <OrganisationSheet onClose={() => setEditing(false)} />}
    </ScreenSection>
  );
}
