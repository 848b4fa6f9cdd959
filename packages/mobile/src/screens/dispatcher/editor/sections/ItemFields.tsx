// A task's items, one line each.
import { MAX_ITEMS, t } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { NumberField, TextField } from '../../../../components/forms';
import { Button, IconButton, SubmitContext } from '../../../../components/ui';
import { useTextScale } from '../../../../theme/textScale';
import { space, typography } from '../../../../theme/tokens';
import type { TaskControl } from '../form/taskForm';

interface ItemFieldsProps {
  control: TaskControl;
}

export default function ItemFields({ control }: ItemFieldsProps) {
  const scale = useTextScale();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'items',
    keyName: 'key',
  });
  const column = (width: number, flexGrow: number) => ({
    flexBasis: width * scale,
    flexGrow,
    flexShrink: 1,
  });
  const handleAdd = () =>
    append(
      { id: uuid(), name: '', quantity: 1 },
      { focusName: `items.${fields.length}.name` }
    );

  return (
    // A scanner ends each barcode with Enter, which must not save the task.
    <SubmitContext value={undefined}>
      {fields.map(({ key }, index) => (
        <View
          key={key}
          role="group"
          aria-label={t('Item {number}', { number: index + 1 })}
          style={styles.line}
        >
          <View style={styles.fields}>
            <View style={column(160, 3)}>
              <TextField
                control={control}
                name={`items.${index}.name`}
                label={t('Item')}
                autoComplete="off"
              />
            </View>
            <View style={column(72, 0)}>
              <NumberField
                control={control}
                name={`items.${index}.quantity`}
                label={t('Quantity')}
                selectTextOnFocus
              />
            </View>
            <View style={column(164, 1)}>
              <TextField
                nullable
                control={control}
                name={`items.${index}.barcode`}
                label={t('Barcode')}
                placeholder={t('Optional')}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
              />
            </View>
          </View>
          <IconButton
            icon={Trash}
            label={t('Remove item {number}', { number: index + 1 })}
            onPress={() => remove(index)}
            style={{ marginTop: typography.label.lineHeight * scale + space.s }}
          />
        </View>
      ))}
      {fields.length < MAX_ITEMS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('Add an item')}
          onPress={handleAdd}
        />
      )}
    </SubmitContext>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginRight: -space.s },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
