// The organisation's depots, and the units of what its vans carry.
import { t, unitNames } from '@vanward/shared';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import LoadUnitsSheet from '../LoadUnitsSheet';
import DepotSheet from './DepotSheet';

export default function DepotsSection() {
  const { depots, loadUnit, weightUnit } = useOrganisation();
  const [openId, setOpenId] = useState<string>();
  const [namingUnits, setNamingUnits] = useState(false);
  return (
    <ScreenSection
      title={t('Depots and loads')}
      note={t(
        'A depot shows on the maps, and is offered as a driver’s start or end place.'
      )}
    >
      <Card rows>
        <ListRow
          icon={Package}
          title={t('Load units')}
          value={[unitNames(loadUnit).many, weightUnit]
            .filter(Boolean)
            .join(', ')}
          onPress={() => setNamingUnits(true)}
        />
        {depots.map(({ id, name, address }) => (
          <ListRow
            key={id}
            icon={Warehouse}
            title={name}
            detail={address}
            onPress={() => setOpenId(id)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('Add a depot')}
          trailing={null}
          onPress={() => setOpenId(uuid())}
        />
      </Card>
      {!!openId && (
        <DepotSheet id={openId} onClose={() => setOpenId(undefined)} />
      )}
      {namingUnits && <LoadUnitsSheet onClose={() => setNamingUnits(false)} />}
    </ScreenSection>
  );
}
