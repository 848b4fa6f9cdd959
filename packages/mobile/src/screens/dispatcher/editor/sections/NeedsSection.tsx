// What a task asks of a plan: urgency, skills, room for its goods, and time for them to be ready.
import { t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  FieldRow,
  FoldedSection,
  NumberField,
} from '../../../../components/forms';
import { SwitchRow } from '../../../../components/ui';
import { useInUse } from '../../../../hooks/useInUse';
import { useOrganisation } from '../../../../hooks/useMembership';
import { fieldLabels, type TaskControl } from '../form/taskForm';
import LoadField from './LoadField';
import OtherTimeField from './OtherTimeField';
import SkillsNeededField from './SkillsNeededField';

interface NeedsSectionProps {
  control: TaskControl;
  /** Find a slot, where the schedule does not have it. */
  slotButton: ReactNode;
}

export default function NeedsSection({
  control,
  slotButton,
}: NeedsSectionProps) {
  const { weightUnit } = useOrganisation();
  // Once they are in use, these stand higher up the form.
  const withSkills = !useInUse('skills');
  const withLoad = !useInUse('loads');
  const teamHasLimits = useInUse('weights') || !withSkills;
  const priority = useController({ control, name: 'priority' }).field;
  const [skills, load, weight, readyAt, type, paired] = useWatch({
    control,
    name: ['skills', 'load', 'weight', 'readyAt', 'type', 'pickup.wanted'],
  });
  const isUrgent = priority.value === 'urgent';
  const hasNeeds =
    isUrgent ||
    skills.length > 0 ||
    (withLoad && !!load) ||
    !!weight ||
    !!readyAt;
  return (
    <FoldedSection
      title={t('Planning')}
      summary={
        slotButton
          ? t('Find a slot, urgency, load, weight and skills')
          : t('Urgency, load, weight and skills')
      }
      inUse={hasNeeds || teamHasLimits || paired}
    >
      {slotButton}
      <SwitchRow
        flush
        label={fieldLabels().priority}
        detail={t('Plan day never leaves it out to make room for normal work.')}
        value={isUrgent}
        onChange={on => priority.onChange(on ? 'urgent' : 'normal')}
      />
      {withSkills && <SkillsNeededField control={control} />}
      {withLoad && <LoadField control={control} />}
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
