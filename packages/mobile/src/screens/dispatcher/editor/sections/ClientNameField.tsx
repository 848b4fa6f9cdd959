// A text field that suggests clients as a name is typed. Choosing one fills the task in.
import type { Client } from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import { useId, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { describeClient } from '../../../../components/clients/clientWords';
import { useClient } from '../../../../components/clients/useClient';
import { useClientSuggestions } from '../../../../components/clients/useClientSuggestions';
import { FieldFrame } from '../../../../components/forms';
import SuggestionList, {
  comboboxProps,
} from '../../../../components/forms/SuggestionList';
import { useTypedField } from '../../../../components/forms/useField';
import { TextBox } from '../../../../components/ui';
import { clamp } from '../../../../helpers/clamp';
import { changedFields } from '../../../../helpers/differences';
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { withClient } from '../form/clientValues';
import type { CheckedValues, TaskValues } from '../form/taskForm';

const HALVES = {
  title: 'drop',
  clientName: 'drop',
  'pickup.clientName': 'pickup',
} as const;

interface ClientNameFieldProps {
  name: keyof typeof HALVES;
  label: string;
  autoFocus?: boolean;
}

export default function ClientNameField({
  name,
  label,
  autoFocus,
}: ClientNameFieldProps) {
  const form = useFormContext<TaskValues, unknown, CheckedValues>();
  const id = useId();
  const [typed, setTyped] = useState('');
  const [activeIndex, setActiveIndex] = useState(-1);
  const { clients } = useClientSuggestions(typed.length > 1 ? typed : '');
  const { value, onChange, frame, input } = useTypedField({
    control: form.control,
    name,
    label,
  });
  const link = HALVES[name] === 'pickup' ? 'pickup.clientId' : 'clientId';
  // Kept past the unlinking that comes with typing another name.
  const [former, setFormer] = useState<Client>();
  const linked = useClient(useWatch({ control: form.control, name: link }));
  if (linked && linked !== former) setFormer(linked);
  const [listed, active] = [clients.length > 0, clients[activeIndex]];

  const handleChangeText = (text: string) => {
    // A name that is typed afresh is someone else's.
    if (name !== 'title' && text.length <= 1)
      form.setValue(link, null, { shouldDirty: true });
    setTyped(name === 'title' && form.getValues(link) ? '' : text);
    setActiveIndex(-1);
    onChange(name === 'title' ? text : text || null);
  };
  function choose(client: Client) {
    const values = form.getValues();
    const filled = withClient(
      { ...values, ...(name === 'title' && { title: '' }) },
      client,
      HALVES[name],
      former
    );
    setTyped('');
    for (const [field, next] of Object.entries(changedFields(values, filled)))
      form.setValue(field as keyof TaskValues, next, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
  }
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (event.nativeEvent.key === 'Escape') setTyped('');
    if (!step || !listed) return;
    event.preventDefault();
    setActiveIndex(clamp(activeIndex + step, -1, clients.length - 1));
  };
  const handleBlur = () => {
    setTyped('');
    input.onBlur();
  };

  return (
    <FieldFrame {...frame} style={listed && styles.onTop}>
      <View>
        <TextBox
          {...input}
          {...(listed && comboboxProps(id, listed, activeIndex))}
          {...(active && {
            onSubmitEditing: () => choose(active),
            blurOnSubmit: false,
          })}
          label={label}
          autoFocus={autoFocus}
          autoComplete="off"
          value={(value as string | null) ?? ''}
          onChangeText={handleChangeText}
          onKeyPress={handleKeyPress}
          onBlur={handleBlur}
        />
        {listed && (
          <SuggestionList
            id={id}
            inFlow={name !== 'title'}
            activeIndex={activeIndex}
            suggestions={clients.map(client => ({
              key: client.id,
              icon: BookUser,
              title: client.name,
              detail: describeClient(client),
              onChoose: () => choose(client),
            }))}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 2 } });
