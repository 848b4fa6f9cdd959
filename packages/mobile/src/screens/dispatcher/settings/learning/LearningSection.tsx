// The way to the learnt times.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Timer from 'lucide-react-native/icons/timer';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';

export default function LearningSection() {
  const navigation = useNavigation<DispatcherNavigation>();
  return (
    <ScreenSection title={t('Expected times')}>
      <Card rows>
        <ListRow
          icon={Timer}
          title={t('Learnt times')}
          detail={t('How long your stops and drives take')}
          value={useOrganisation().learnTimes ? t('On') : t('Off')}
          onPress={() => navigation.navigate('Learning')}
        />
      </Card>
    </ScreenSection>
  );
}
