// Edits the reasons that drivers are offered when a stop fails.
import {
  failReasonsOf,
  MAX_FAIL_REASONS,
  organisationSettingsSchema,
  t,
} from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  FieldFrame,
  SaveSheet,
  useZodForm,
} from '../../../../components/forms';
import { Button, IconButton, Pill, TextBox } from '../../../../components/ui';
import { mergeLists } from '../../../../helpers/differences';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface FailReasonsSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ failReasons: true });

export default function FailReasonsSheet({ onClose }: FailReasonsSheetProps) {
  const update = useOrganisationUpdate();
  const present = failReasonsOf(useOrganisation());
  const [opened] = useState(present);
  const { control, ...saving } = useZodForm(
    schema,
    { failReasons: opened },
    (_values, { failReasons }) =>
      update({
        failReasons: failReasons && mergeLists(opened, failReasons, present),
      }).then(onClose)
  );
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'failReasons',
  });

  return (
    <SaveSheet
      title={t('Reasons for failing')}
      subtitle={t('Drivers can also type their own.')}
      saving={saving}
      onClose={onClose}
    >
      <View style={styles.list}>
        {fields.map(({ id }, index) => (
          <View
            key={id}
            role="group"
            aria-label={t('Reason {number}', { number: index + 1 })}
            style={styles.line}
          >
            <Controller
              control={control}
              name={`failReasons.${index}.label`}
              render={({
                field: { ref, value, onChange },
                fieldState: { invalid, error },
              }) => (
                <FieldFrame error={error?.message} style={styles.label}>
                  <TextBox
                    ref={ref}
                    label={t('Reason')}
                    invalid={invalid}
                    value={value}
                    onChangeText={onChange}
                    trailing={
                      <IconButton
                        icon={X}
                        label={t('Remove reason {number}', {
                          number: index + 1,
                        })}
                        onPress={() => remove(index)}
                      />
                    }
                  />
                </FieldFrame>
              )}
            />
            <Controller
              control={control}
              name={`failReasons.${index}.photoRequired`}
              render={({ field: { value, onChange } }) => (
                <Pill
                  icon={Camera}
                  label={t('Needs a photo')}
                  selected={value}
                  onPress={() => onChange(!value)}
                />
              )}
            />
          </View>
        ))}
      </View>
      {fields.length < MAX_FAIL_REASONS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('Add a reason')}
          onPress={() => append({ label: '', photoRequired: false })}
        />
      )}
    </SaveSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.s,
  },
  label: { flexGrow: 1, flexBasis: 180 },
});
