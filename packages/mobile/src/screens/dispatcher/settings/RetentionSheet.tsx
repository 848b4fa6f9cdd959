// Changes how long drivers' location points are kept.
import { organisationSettingsSchema, t } from '@vanward/shared';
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
          title: t('Delete older locations?'),
          message: t(
            '{count, plural, one {Location points older than a day will be deleted for good.} other {Location points older than # days will be deleted for good.}}',
            { count: days }
          ),
          confirmLabel: t('Delete them', { context: 'location points' }),
          destructive: true,
        }));
      if (agreed) await update(changes).then(onClose);
    }
  );
  return (
    <SaveSheet title={t('Location history')} saving={saving} onClose={onClose}>
      <NumberField
        control={control}
        name="locationRetentionDays"
        label={t('Keep location points for')}
        unit={t('days')}
        hint={t(
          'Older points are deleted. Each task keeps its times and distance.'
        )}
        autoFocus
      />
    </SaveSheet>
  );
}
