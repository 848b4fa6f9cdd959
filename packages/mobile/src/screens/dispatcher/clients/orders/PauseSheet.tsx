// A standing order's pauses and its last day.
import {
  addDays,
  recurrenceSchema,
  t,
  type StandingOrder,
} from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeRhythm } from '../../../../components/clients/orderWords';
import {
  DateField,
  FieldRow,
  SaveSheet,
  useZodForm,
} from '../../../../components/forms';
import { Button, Divider, IconButton } from '../../../../components/ui';
import { mergeLists } from '../../../../helpers/differences';
import { useToday } from '../../../../hooks/useNow';
import { space } from '../../../../theme/tokens';
import { useChangeOrder } from '../../../../components/clients/useChangeOrder';

interface PauseSheetProps {
  order: StandingOrder;
  onClose: () => void;
}

const datesSchema = recurrenceSchema.pick({ pauses: true, until: true });
const USUAL_PAUSE_DAYS = 7;

export default function PauseSheet({ order, onClose }: PauseSheetProps) {
  const today = useToday();
  const changeOrder = useChangeOrder(onClose);
  const present = order.pauses.filter(({ to }) => to >= today);
  const [opened] = useState(present);
  const saving = useZodForm(
    datesSchema,
    { pauses: opened, until: order.until },
    (_, { pauses, ...changes }) =>
      changeOrder(order, {
        ...changes,
        ...(pauses && { pauses: mergeLists(opened, pauses, present) }),
      })
  );
  const { control } = saving;
  const { fields, append, remove } = useFieldArray({ control, name: 'pauses' });

  const handleAdd = () =>
    append(
      { from: addDays(today, 1), to: addDays(today, USUAL_PAUSE_DAYS) },
      { shouldFocus: false }
    );
  return (
    <SaveSheet
      title={t('Pause or end')}
      subtitle={`${order.title} · ${describeRhythm(order)}`}
      width={520}
      saving={saving}
      onClose={onClose}
    >
      {fields.map(({ id }, index) => (
        <View
          key={id}
          role="group"
          aria-label={t('Pause {number}', {
            number: index + 1,
            context: 'noun',
          })}
          style={styles.pause}
        >
          <FieldRow style={styles.days}>
            <DateField
              control={control}
              name={`pauses.${index}.from`}
              label={t('Paused from')}
            />
            <DateField
              control={control}
              name={`pauses.${index}.to`}
              label={t('Up to and including')}
            />
          </FieldRow>
          <IconButton
            icon={X}
            label={t('Remove this pause')}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      <Button
        variant="tinted"
        icon={Plus}
        label={t('Add a pause')}
        onPress={handleAdd}
      />
      <Divider />
      <DateField
        clearable
        control={control}
        name="until"
        label={t('Last day')}
        hint={t('It makes nothing after this day. Empty for no end.')}
      />
    </SaveSheet>
  );
}

const styles = StyleSheet.create({
  pause: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  days: { flex: 1 },
  remove: { marginTop: 26 },
});
