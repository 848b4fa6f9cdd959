// Edits what a driver is able to do.
import { driverDetailsSchema, t } from '@vanward/shared';
import { useState } from 'react';
import { SaveSheet, useZodForm } from '../../../../components/forms';
import SkillsField from '../../../../components/tasks/SkillsField';
import { mergeLists } from '../../../../helpers/differences';
import { useMemberUpdate, type DriverSheetProps } from '../useMemberUpdate';

const schema = driverDetailsSchema.pick({ skills: true });

export default function SkillsSheet({ driver, onClose }: DriverSheetProps) {
  const update = useMemberUpdate(driver);
  const [opened] = useState(driver.skills);
  const saving = useZodForm(schema, { skills: opened }, (_values, { skills }) =>
    update({
      skills: skills && mergeLists(opened, skills, driver.skills),
    }).then(onClose)
  );
  return (
    <SaveSheet
      title={t('Skills')}
      subtitle={driver.name}
      saving={saving}
      onClose={onClose}
    >
      <SkillsField
        control={saving.control}
        name="skills"
        label={t('Skills of the driver or their vehicle')}
        hint={t(
          'Such as Gas, Tail lift or Chilled. Plans give a task only to a driver who has all that it needs.'
        )}
      />
    </SaveSheet>
  );
}
