// Switches automatic dispatch on or off.
import { t } from '@vanward/shared';
import Zap from 'lucide-react-native/icons/zap';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, SwitchRow } from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

export default function AutoDispatchSection() {
  const update = useOrganisationUpdate();
  const attempt = useAttempt();
  return (
    <ScreenSection title={t('New tasks')}>
      <Card rows>
        <SwitchRow
          icon={Zap}
          label={t('Automatic dispatch')}
          detail={t(
            'A new task for today goes at once to the best driver on shift. If nobody can take it, it goes to Attention.'
          )}
          value={useOrganisation().autoDispatch}
          onChange={autoDispatch => attempt(() => update({ autoDispatch }))}
        />
      </Card>
    </ScreenSection>
  );
}
