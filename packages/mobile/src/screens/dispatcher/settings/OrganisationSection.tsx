// The settings that an admin makes for the whole organisation.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import ScreenSection from '../../../components/layout/ScreenSection';
import { unitNames } from '../../../components/organisation/OrganisationFields';
import { Card, ListRow } from '../../../components/ui';
import { nameLocale } from '../../../helpers/words/localeOptions';
import { zoneCity } from '../../../helpers/words/zoneCity';
import { useOrganisation } from '../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import LoadUnitsSheet from './LoadUnitsSheet';
import AutoDispatchRow from './AutoDispatchRow';
import OrganisationSheet from './OrganisationSheet';
import RetentionSheet from './RetentionSheet';

export default function OrganisationSection() {
  const organisation = useOrganisation();
  const navigation = useNavigation<DispatcherNavigation>();
  const [sheet, setSheet] = useState<'basics' | 'units' | 'retention'>();
  const handleEdit = () => setSheet('basics');
  const handleClose = () => setSheet(undefined);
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
          icon={Package}
          title={t('Load units')}
          value={[organisation.loadUnit, organisation.weightUnit]
            .filter(Boolean)
            .join(', ')}
          onPress={() => setSheet('units')}
        />
        <ListRow
          icon={MapPin}
          title={t('Location history')}
          value={t('{count, plural, one {# day} other {# days}}', {
            count: organisation.locationRetentionDays,
          })}
          onPress={() => setSheet('retention')}
        />
        <ListRow
          icon={Mail}
          title={t('Messages and tracking')}
          detail={t(
            'What clients are told, and the logo and phone number on their page'
          )}
          onPress={() => navigation.navigate('MessageSettings')}
        />
        <AutoDispatchRow />
      </Card>
      {sheet === 'basics' && <OrganisationSheet onClose={handleClose} />}
      {sheet === 'units' && <LoadUnitsSheet onClose={handleClose} />}
      {sheet === 'retention' && <RetentionSheet onClose={handleClose} />}
    </ScreenSection>
  );
}
