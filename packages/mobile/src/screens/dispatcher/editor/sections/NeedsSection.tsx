// What a task asks of a plan: urgency, skills, room for its weight, and time for its goods to be ready.
import { missingSkills, t } from '@vanward/shared';
import { useController, useWatch } from 'react-hook-form';
import { FieldRow, NumberField } from '../../../../components/forms';
import SkillsField from '../../../../components/tasks/SkillsField';
import { SwitchRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { fieldLabels, type TaskControl } from '../form/taskForm';
import FoldedSection from './FoldedSection';
import OtherTimeField from './OtherTimeField';

interface NeedsSectionProps {
  control: TaskControl;
}

export default function NeedsSection({ control }: NeedsSectionProps) {
  const { weightUnit } = useOrganisation();
  const drivers = useAppSelector(selectDrivers);
  const priority = useController({ control, name: 'priority' }).field;
  const [skills, weight, readyAt, type, paired] = useWatch({
    control,
    name: ['skills', 'weight', 'readyAt', 'type', 'pickup.wanted'],
  });
  const isUrgent = priority.value === 'urgent';
  const hasNeeds = isUrgent || skills.length > 0 || !!weight || !!readyAt;
  const teamHasLimits = drivers.some(
    driver => driver.skills.length > 0 || driver.maxWeight
  );
  const nobodyCan =
    skills.length > 0 &&
    drivers.every(driver => missingSkills({ skills }, driver).length > 0);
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
      <SkillsField
        control={control}
        name="skills"
        label={fieldLabels().skills}
        hint={
          nobodyCan
            ? t(
                'No driver has all of these yet. An admin can add them in Team.'
              )
            : t('Plans give it only to a driver who has them all.')
        }
      />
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
