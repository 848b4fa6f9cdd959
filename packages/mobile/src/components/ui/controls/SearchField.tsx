// A box that narrows a list as you type.
import { t } from '@vanward/shared';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import TextBox, { type TextBoxProps } from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField(props: SearchFieldProps) {
  const { label, value, onChangeText } = props;
  return (
    <TextBox
      quiet
      icon={Search}
      role="searchbox"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('Clear search')}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { margin: -1 } });
