// Says what each of the spreadsheet's columns holds.
import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  IMPORT_JOINERS,
  type ImportColumns,
  type ImportField,
  type ImportPreview,
} from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../../components/forms';
import {
  AppText,
  FormSheet,
  SelectBox,
  type Option,
} from '../../../../components/ui';

interface ColumnsSheetProps {
  columns: ImportPreview['columns'];
  onChoose: (columns: ImportColumns) => void;
  onClose: () => void;
}

const OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: 'Leave out' },
  ...IMPORT_FIELDS.map(value => ({ value, label: IMPORT_FIELD_LABELS[value] })),
];

export default function ColumnsSheet({
  columns,
  onChoose,
  onClose,
}: ColumnsSheetProps) {
  const [fields, setFields] = useState(columns.map(column => column.field));
  const dirty = columns.some(({ field }, index) => field !== fields[index]);

  const handleChange = (changed: number, chosen: ImportField | null) =>
    setFields(
      fields.map((field, index) => {
        if (index === changed) return chosen;
        return field === chosen && !IMPORT_JOINERS.has(field) ? null : field;
      })
    );
  const handleApply = () => {
    if (dirty) onChoose(fields);
    onClose();
  };
  return (
    <FormSheet
      title="Columns"
      subtitle="Once you import, sheets with these headings are read the same way."
      width={560}
      dirty={dirty}
      onClose={onClose}
      action={{ label: 'Use these columns', onPress: handleApply }}
    >
      {columns.map(({ heading, example }, index) => (
        <FieldRow key={index} leastWidth={160} style={styles.column}>
          <View>
            <AppText variant="row" numberOfLines={2}>
              {heading}
            </AppText>
            <AppText variant="detail" tone="neutral" numberOfLines={1}>
              {example || 'Empty'}
            </AppText>
          </View>
          <SelectBox
            label={heading}
            options={OPTIONS}
            quiet={!fields[index]}
            value={fields[index] ?? null}
            onChange={field => handleChange(index, field)}
          />
        </FieldRow>
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', rowGap: 6 },
});
