// What the firm asks of its drivers at the door.
import { labelled, t, TASK_TYPES, type Checklist } from '@vanward/shared';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../../components/ui';
import { describeRequirements } from '../../../../helpers/words/requirements';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { useOrganisation } from '../../../../hooks/useMembership';
import ChecklistSheet from './ChecklistSheet';
import CurrencySheet from './CurrencySheet';
import FailReasonsSheet from './FailReasonsSheet';
import RequirementsSheet from './RequirementsSheet';

export default function DoorSection() {
  const { currency, requirements, checklists, failReasons } = useOrganisation();
  const [sheet, setSheet] = useState<
    'requirements' | 'reasons' | 'currency' | { checklist?: Checklist }
  >();
  const handleClose = () => setSheet(undefined);
  const usual = TASK_TYPES.flatMap(type => {
    const words =
      requirements[type] &&
      describeRequirements(requirements[type], checklists);
    return words ? labelled(typeLabels()[type], words) : [];
  });

  return (
    <ScreenSection title={t('At the door')}>
      <Card rows>
        <ListRow
          icon={Signature}
          title={t('What stops require')}
          detail={usual.join('\n') || t('Nothing, unless a task says so')}
          onPress={() => setSheet('requirements')}
        />
        <ListRow
          icon={CircleX}
          title={t('Reasons for failing')}
          value={
            failReasons.length > 0
              ? t('Your own', { context: 'reasons' })
              : t('The usual', { context: 'reasons' })
          }
          onPress={() => setSheet('reasons')}
        />
        <ListRow
          icon={Banknote}
          title={t('Currency')}
          value={currency}
          onPress={() => setSheet('currency')}
        />
        {checklists.map(checklist => (
          <ListRow
            key={checklist.id}
            icon={ListChecks}
            title={checklist.name}
            value={t('{count, plural, one {# question} other {# questions}}', {
              count: checklist.questions.length,
            })}
            onPress={() => setSheet({ checklist })}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('Add a checklist')}
          trailing={null}
          onPress={() => setSheet({})}
        />
      </Card>
      {sheet === 'requirements' && <RequirementsSheet onClose={handleClose} />}
      {sheet === 'reasons' && <FailReasonsSheet onClose={handleClose} />}
      {sheet === 'currency' && <CurrencySheet onClose={handleClose} />}
      {typeof sheet === 'object' && (
        <ChecklistSheet {...sheet} onClose={handleClose} />
      )}
    </ScreenSection>
  );
}
