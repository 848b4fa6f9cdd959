// A labelled box for an address, which suggests matches as it is typed.
import { geocodeApi, type GeocodeResult } from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useId, useState, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { ARROW_STEPS } from '../../helpers/keys/arrowSteps';
import { useHttp } from '../../hooks/server/useHttp';
import { useStableHandler } from '../../hooks/useStableHandler';
import { FieldFrame } from '../forms';
import { TextBox } from '../ui';
import { addressOf, type AddressValue } from './addressValue';
import SuggestionList from './SuggestionList';
import { useSuggestions } from './useSuggestions';

interface AddressFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  value: AddressValue;
  /** Typing drops a pin that was found for the old text, and keeps one placed by hand. */
  onChange: (value: AddressValue) => void;
  hint?: string;
  error?: string;
  /** What to do when nothing is found. */
  fallback?: string;
  autoFocus?: boolean;
}

export default function AddressField({
  label,
  value,
  onChange,
  hint,
  error,
  fallback = 'Check the spelling, or paste coordinates.',
  ...box
}: AddressFieldProps) {
  const http = useHttp();
  const id = useId();
  const [open, setOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const { results, current, failed } = useSuggestions(open ? value.text : null);
  const listed = results.length > 0;
  const trouble = failed
    ? 'Address search is not available.'
    : 'No address matches.';

  const handleChangeText = (text: string) => {
    setOpen(true);
    setActiveIndex(0);
    onChange({ text, pin: value.pin?.source === 'manual' ? value.pin : null });
  };
  const handleChoose = (result: GeocodeResult) => {
    setOpen(false);
    onChange(addressOf(result));
  };
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (event.nativeEvent.key === 'Escape') setOpen(false);
    if (!step || !listed) return;
    event.preventDefault();
    setActiveIndex((activeIndex + step + results.length) % results.length);
  };

  const takeSoleHouse = useStableHandler(
    (query: string, found: GeocodeResult[]) => {
      const [first, second] = found;
      const unchanged = value.text === query && !value.pin;
      if (
        unchanged &&
        first?.precision === 'house' &&
        second?.precision !== 'house'
      )
        handleChoose(first);
    }
  );
  const lookUp = () => {
    const query = value.text;
    if (value.pin || !query.trim()) return;
    // Without an answer the address has no pin, which its form points out.
    http.call(geocodeApi.search, { body: { query } }).then(
      answer => takeSoleHouse(query, answer.results),
      () => undefined
    );
  };
  const handleSubmit = () => {
    const active = results[activeIndex];
    if (current && active) handleChoose(active);
    else lookUp();
  };
  const handleBlur = () => {
    setOpen(false);
    lookUp();
  };

  return (
    <FieldFrame
      label={label}
      style={listed && styles.onTop}
      noteId={`${id}note`}
      hint={current && !listed ? `${trouble} ${fallback}` : hint}
      error={listed ? undefined : error}
    >
      <View>
        <TextBox
          {...box}
          label={label}
          role="combobox"
          aria-expanded={listed}
          aria-controls={listed ? id : undefined}
          aria-activedescendant={listed ? `${id}${activeIndex}` : undefined}
          aria-describedby={error || hint ? `${id}note` : undefined}
          icon={value.pin ? CircleCheck : Search}
          placeholder="Address or place"
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={false}
          invalid={!!error}
          value={value.text}
          onChangeText={handleChangeText}
          onKeyPress={handleKeyPress}
          onSubmitEditing={handleSubmit}
          onFocus={() => setOpen(!value.pin)}
          onBlur={handleBlur}
        />
        {listed && (
          <SuggestionList
            id={id}
            results={results}
            activeIndex={activeIndex}
            onChoose={handleChoose}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
