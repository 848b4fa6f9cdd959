// A labelled box for an address, which suggests matches as it is typed.
import { t, type GeocodeResult } from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useId, useRef, useState, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { ARROW_STEPS } from '../../helpers/keys/arrowSteps';
import { useStableHandler } from '../../hooks/useStableHandler';
import { FieldFrame } from '../forms';
import SuggestionList, { comboboxProps } from '../forms/SuggestionList';
import { Banner, TextBox } from '../ui';
import { addressSuggestions } from './addressSuggestions';
import { addressOf, type AddressValue, type Pin } from './addressValue';
import { useExactAddress } from './useExactAddress';
import { useSuggestions } from './useSuggestions';

interface AddressFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  value: AddressValue;
  /** Typing drops the pin, which was for the old text. */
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
  fallback = t('Check the spelling, or paste coordinates.'),
  ...box
}: AddressFieldProps) {
  const findExact = useExactAddress();
  const id = useId();
  const [open, setOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const [droppedPin, setDroppedPin] = useState<Pin>();
  /** The pin was placed first, and what is being typed is its address. */
  const namingPin = useRef(false);
  const { results, current, failed } = useSuggestions(open ? value.text : null);
  const listed = results.length > 0;
  const trouble = failed
    ? t('Address search is not available.')
    : t('No address matches.');
  const advice = `${trouble} ${fallback}`;

  const handleChangeText = (text: string) => {
    setOpen(true);
    setActiveIndex(0);
    if (!value.text) namingPin.current = !!value.pin;
    if (!namingPin.current && value.pin?.source === 'manual')
      setDroppedPin(value.pin);
    onChange({ text, pin: namingPin.current ? value.pin : null });
  };
  const handleChoose = (result: GeocodeResult) => {
    setOpen(false);
    namingPin.current = false;
    onChange(addressOf(result));
  };
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (event.nativeEvent.key === 'Escape') setOpen(false);
    if (!step || !listed) return;
    event.preventDefault();
    setActiveIndex((activeIndex + step + results.length) % results.length);
  };

  const takeFound = useStableHandler(
    (typed: string, found: AddressValue | null) => {
      if (!found || value.text !== typed || value.pin) return;
      setOpen(false);
      onChange(found);
    }
  );
  const lookUp = () =>
    void findExact(value).then(found => takeFound(value.text, found));
  const handleSubmit = () => {
    const active = results[activeIndex];
    if (current && active) handleChoose(active);
    else lookUp();
  };
  const handleBlur = () => {
    setOpen(false);
    namingPin.current = false;
    lookUp();
  };

  return (
    <>
      <FieldFrame
        label={label}
        style={listed && styles.onTop}
        noteId={`${id}note`}
        hint={current && !listed ? advice : hint}
        error={listed ? undefined : error && (failed ? advice : error)}
      >
        <View>
          <TextBox
            {...box}
            label={label}
            {...comboboxProps(id, listed, activeIndex)}
            aria-describedby={error || hint ? `${id}note` : undefined}
            icon={value.pin ? CircleCheck : Search}
            placeholder={t('Address or place')}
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
              suggestions={addressSuggestions(results, handleChoose)}
              activeIndex={activeIndex}
            />
          )}
        </View>
      </FieldFrame>
      {droppedPin && value.pin?.source !== 'manual' && (
        <Banner
          tone="neutral"
          message={t('The pin placed by hand was removed')}
          detail={t('It was for the old address.')}
          action={{
            label: t('Put it back', { context: 'pin' }),
            onPress: () => onChange({ text: value.text, pin: droppedPin }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
