// Changes how long drivers' location points are kept.
import { organisationSettingsSchema, plural } from '@vanward/shared';
import { SaveSheet, NumberField, useZodForm } from '../../../components/forms';
import { useConfirm } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface RetentionSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ locationRetentionDays: true });

export default function RetentionSheet({ onClose }: RetentionSheetProps) {
  const organisation = useOrganisation();
  const update = useOrganisationUpdate();
  const confirm = useConfirm();
  const { control, ...saving } = useZodForm(
    schema,
    organisation,
    async (_values, changes) => {
      const days = changes.locationRetentionDays ?? Infinity;
      const agreed =
        days >= organisation.locationRetentionDays ||
        (await confirm({
          title: 'Delete older locations?',
          message: plural(days, {
            one: 'Location points older than a day will be deleted for good.',
            other: count =>
              `Location points older than ${count} days will be deleted for good.`,
          }),
          confirmLabel: 'Delete them',
          destructive: true,
        }));
      if (agreed) await update(changes).then(onClose);
    }
  );
  return (
    <SaveSheet title="Location history" saving={saving} onClose={onClose}>
      <NumberField
        control={control}
        name="locationRetentionDays"
        label="Keep location points for"
        unit="days"
        hint="Older points are deleted. Each task keeps its times and distance."
        autoFocus
      />
    </SaveSheet>
  );
}
