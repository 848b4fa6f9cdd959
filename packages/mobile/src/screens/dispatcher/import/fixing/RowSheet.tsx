// Corrects one row's cells and pin. Saving it also accepts the pin as shown.
import {
  importFieldLabels,
  t,
  type ImportFix,
  type ImportProblem,
  type ImportRow,
} from '@vanward/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { Banner } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { space } from '../../../../theme/tokens';
import { rowName } from '../importWords';
import { ownProblems } from '../session/rowStanding';
import PlaceEditor from './PlaceEditor';
import {
  editableFields,
  fixOf,
  formOf,
  isAboutPlace,
  rowFormSchema,
} from './rowForm';

interface RowSheetProps {
  row: ImportRow;
  /** Gives the problems that remain. */
  onFix: (fix: ImportFix) => Promise<ImportProblem[]>;
  onFixed: () => void;
  onClose: () => void;
}

export default function RowSheet({
  row,
  onFix,
  onFixed,
  onClose,
}: RowSheetProps) {
  const wide = useWide();
  // The fields keep their places while their problems come and go.
  const [asOpened] = useState(row);
  const fields = editableFields(asOpened);
  const saving = useZodForm(
    rowFormSchema,
    formOf(asOpened),
    async values => {
      const remaining = await onFix(fixOf(row, values));
      if (remaining.length === 0) onFixed();
    },
    useAddressesBeforeSaving('place')
  );
  const { form, control, busy } = saving;

  useEffect(() => {
    if (busy) return;
    for (const { field, message } of ownProblems(row))
      if (
        !isAboutPlace(field) &&
        form.getValues(`cells.${field}`)?.trim() === row.cells[field]
      )
        form.setError(`cells.${field}`, { message });
  }, [form, row, busy]);

  const partStyle = [styles.part, wide && styles.half];
  const place = (
    <View key="place" style={partStyle}>
      {row.problems
        .filter(problem => isAboutPlace(problem.field))
        .map(({ message }) => (
          <Banner key={message} tone="progress" message={message} />
        ))}
      <PlaceEditor control={control} matches={asOpened.matches} />
    </View>
  );
  const cells = fields.length > 0 && (
    <View key="cells" style={partStyle}>
      {fields.map(field => (
        <TextField
          key={field}
          control={control}
          name={`cells.${field}`}
          label={importFieldLabels()[field]}
          multiline={field === 'notes' || field === 'items'}
          autoFocus={wide && field === asOpened.problems[0]?.field}
        />
      ))}
    </View>
  );
  const placeFirst =
    !wide &&
    ownProblems(asOpened).every(problem => isAboutPlace(problem.field));
  return (
    <SaveSheet
      title={rowName(row)}
      subtitle={row.task.title}
      width={cells ? 860 : 520}
      saving={saving}
      saveLabel={t('Use this row')}
      onClose={onClose}
    >
      <View style={[styles.part, wide && styles.beside]}>
        {placeFirst ? [place, cells] : [cells, place]}
      </View>
    </SaveSheet>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.l },
  beside: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});
