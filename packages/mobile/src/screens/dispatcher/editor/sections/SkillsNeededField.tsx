// The skills that a task needs, and whether anyone has them.
import { missingSkills, t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import SkillsField from '../../../../components/tasks/SkillsField';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { fieldLabels, type TaskControl } from '../form/taskForm';

interface SkillsNeededFieldProps {
  control: TaskControl;
}

export default function SkillsNeededField({ control }: SkillsNeededFieldProps) {
  const drivers = useAppSelector(selectDrivers);
  const skills = useWatch({ control, name: 'skills' });
  const nobodyCan =
    skills.length > 0 &&
    drivers.every(driver => missingSkills({ skills }, driver).length > 0);
  return (
    <SkillsField
      control={control}
      name="skills"
      label={fieldLabels().skills}
      hint={
        nobodyCan
          ? t('No driver has all of these yet. An admin can add them in Team.')
          : t('Plans give it only to a driver who has them all.')
      }
    />
  );
}
