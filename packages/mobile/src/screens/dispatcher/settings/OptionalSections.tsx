// The settings that many firms never need. Each stays behind "More settings" until it is in use.
import { apiKeyApi, learningApi, t, webhookApi } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { AppIcon, Card, ListRow } from '../../../components/ui';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useFocusedQuery } from '../../../hooks/server/useFocusedQuery';
import { useInUse } from '../../../hooks/useInUse';
import { useOrganisation } from '../../../hooks/useMembership';
import AutoDispatchSection from './AutoDispatchSection';
import ClientsSection from './ClientsSection';
import DepotsSection from './depots/DepotsSection';
import DoorSection from './door/DoorSection';
import ApiKeysSection from './integrations/ApiKeysSection';
import WebhooksSection from './integrations/WebhooksSection';
import LearningSection from './learning/LearningSection';

interface Subject {
  id: string;
  name: string;
  Section: ComponentType;
  inUse: boolean;
}

function useSubjects(): Subject[] {
  const firm = useOrganisation();
  const durations = useApiQuery(learningApi.durations, { query: {} }).data;
  const keys = useFocusedQuery(apiKeyApi.list, {}).data?.keys;
  const webhooks = useFocusedQuery(webhookApi.list, {}).data?.webhooks;
  const hasLearnt =
    !!durations &&
    Object.values(durations).some(({ source }) => source !== 'default');
  // In use, they have a tab instead.
  const clients = {
    id: 'clients',
    name: t('Clients and standing orders'),
    Section: ClientsSection,
    inUse: false,
  };
  return [
    ...(useInUse('clients') ? [] : [clients]),
    {
      id: 'depots',
      name: t('Depots and loads'),
      Section: DepotsSection,
      inUse: useInUse('depots'),
    },
    {
      id: 'door',
      name: t('At the door'),
      Section: DoorSection,
      inUse: useInUse('door'),
    },
    {
      id: 'learning',
      name: t('Learnt times'),
      Section: LearningSection,
      inUse: hasLearnt || !firm.learnTimes,
    },
    {
      id: 'autoDispatch',
      name: t('Automatic dispatch'),
      Section: AutoDispatchSection,
      inUse: firm.autoDispatch,
    },
    {
      id: 'keys',
      name: t('API keys'),
      Section: ApiKeysSection,
      inUse: !!keys?.length,
    },
    {
      id: 'webhooks',
      name: t('Webhooks'),
      Section: WebhooksSection,
      inUse: !!webhooks?.length,
    },
  ];
}

export default function OptionalSections() {
  const subjects = useSubjects();
  // What has been shown keeps its place, so that removing a last key or depot moves nothing.
  const [shownIds, setShownIds] = useState<string[]>([]);
  const [focusedId, setFocusedId] = useState<string>();
  const shown = shownIds.flatMap(shownId =>
    subjects.filter(({ id }) => id === shownId)
  );
  const folded = subjects.filter(subject => !shown.includes(subject));
  const show = (more: Subject[]) =>
    setShownIds([...shownIds, ...more.map(({ id }) => id)]);
  const newlyUsed = folded.filter(({ inUse }) => inUse);
  if (newlyUsed.length > 0) show(newlyUsed);

  function handleUnfold() {
    show(folded);
    setFocusedId(folded[0]?.id);
  }
  return (
    <>
      {shown.map(({ id, Section }) => (
        <View
          key={id}
          ref={id === focusedId ? takeFocus : undefined}
          tabIndex={-1}
          dataSet={{ ringless: true }}
        >
          <Section />
        </View>
      ))}
      {folded.length > 0 && (
        <Card rows>
          <ListRow
            aria-expanded={false}
            icon={SlidersHorizontal}
            tone="info"
            title={t('More settings')}
            detail={folded.map(({ name }) => name).join(', ')}
            trailing={<AppIcon icon={ChevronDown} size={18} tone="info" />}
            onPress={handleUnfold}
          />
        </Card>
      )}
    </>
  );
}
