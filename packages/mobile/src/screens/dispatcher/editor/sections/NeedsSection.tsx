// What a task asks of a plan: urgency, skills, room for its weight, and time for its goods to be ready.
import { t } from '@vanward/shared';
import { useController, useWatch } from 'react-hook-form';
import { FieldRow, NumberField } from '../../../../components/forms';
import { SwitchRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { fieldLabels, type TaskControl } from '../form/taskForm';
import FoldedSection from './FoldedSection';
import OtherTimeField from './OtherTimeField';
import SkillsNeededField from './SkillsNeededField';

interface NeedsSectionProps {
  control: TaskControl;
  withSkills: boolean;
}

export default function NeedsSection({
  control,
  withSkills,
}: NeedsSectionProps) {
  const { weightUnit } = useOrganisation();
  const drivers = useAppSelector(selectDrivers);
  const priority = useController({ control, name: 'priority' }).field;
  const [skills, weight, readyAt, type, paired] = useWatch({
    control,
    name: ['skills', 'weight', 'readyAt', 'type', 'pickup.wanted'],
  });
  const isUrgent = priority.value === 'urgent';
  const hasNeeds =
    isUrgent || (withSkills && skills.length > 0) || !!weight || !!readyAt;
  const teamHasLimits = drivers.some(
    driver => driver.skills.length > 0 || driver.maxWeight
  );
  return (
    <FoldedSection
      title={t('Planning')}
      summary={t('Urgency, skills, weight and when the goods are ready')}
      inUse={hasNeeds || teamHasLimits || paired}
    >
      <SwitchRow
        flush
        label={fieldLabels().priority}
        detail={t('Plan day never leaves it out to make room for normal work.')}
        value={isUrgent}
        onChange={on => priority.onChange(on ? 'urgent' : 'normal')}
      />
      {withSkills && <SkillsNeededField control={control} />}
      <FieldRow>
        <NumberField
          control={control}
          name="weight"
          label={fieldLabels().weight}
          inputMode="decimal"
          unit={weightUnit}
          hint={t('Counts towards a van’s limit.')}
        />
        <OtherTimeField
          control={control}
          name="readyAt"
          hint={
            paired || type === 'pickup'
              ? t('At the pickup.')
              : t('At the depot.')
          }
        />
      </FieldRow>
    </FoldedSection>
  );
}
