// What changes hands at the door, and what the driver must record of it.
import { t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { checklistOptions } from '../../../../components/door/checklistOptions';
import {
  FoldedSection,
  MoneyField,
  SelectField,
  SwitchField,
} from '../../../../components/forms';
import { useOrganisation } from '../../../../hooks/useMembership';
import {
  fieldLabels,
  type LabelledField,
  type TaskControl,
} from '../form/taskForm';
import ItemFields from './ItemFields';

interface DoorSectionProps {
  control: TaskControl;
}

export default function DoorSection({ control }: DoorSectionProps) {
  const { currency, checklists } = useOrganisation();
  const [items, ...others] = useWatch({
    control,
    name: [
      'items',
      'amountDue',
      'photoRequired',
      'scanRequired',
      'checklistId',
    ],
  });
  const field = (name: LabelledField) => ({
    control,
    name,
    label: fieldLabels()[name],
  });
  return (
    <FoldedSection
      title={t('At the door')}
      summary={t('Items, money to collect, scans and a photo')}
      inUse={items.length > 0 || others.some(Boolean)}
    >
      <ItemFields control={control} />
      <MoneyField
        currency={currency}
        hint={t('The driver collects it, and records how it was paid.')}
        {...field('amountDue')}
      />
      <SwitchField
        hint={t('The driver scans each barcode, or each printed label.')}
        {...field('scanRequired')}
      />
      <SwitchField
        hint={t('The driver takes one, or says why they cannot.')}
        {...field('photoRequired')}
      />
      {checklists.length > 0 && (
        <SelectField
          options={checklistOptions(checklists)}
          placeholder={t('No checklist')}
          {...field('checklistId')}
        />
      )}
    </FoldedSection>
  );
}
