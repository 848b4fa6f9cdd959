// A form's field for a password, which can be shown to check it.
import { t } from '@vanward/shared';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../ui';
import TextField, { type TextFieldProps } from './TextField';

export default function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? t('Hide what I type') : t('Show what I type')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
