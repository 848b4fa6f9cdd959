// The way past a requirement that cannot be met: a reason, which dispatch is shown.
import { t, type Skippable } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ReasonFields from '../../../components/door/ReasonFields';
import { Button } from '../../../components/ui';
import { space } from '../../../theme/tokens';

interface SkipFieldsProps {
  kind: Skippable;
  /** Undefined until the driver asks to skip. */
  reason: string | undefined;
  onChange: (reason: string | undefined) => void;
}

const skipWords = () => ({
  scan: {
    offer: t('I cannot scan it'),
    label: t('Why it was not scanned'),
    back: t('Scan it after all'),
    usual: [
      t('Label damaged'),
      t('No label'),
      t('Not in the van'),
      t('Scanner broken'),
    ],
  },
  photo: {
    offer: t('I cannot take a photo'),
    label: t('Why there is no photo'),
    back: t('Take a photo after all'),
    usual: [t('Client objected'), t('Too dark'), t('Camera broken')],
  },
  checklist: {
    offer: t('I cannot answer everything'),
    label: t('Why it is not answered'),
    back: t('Answer it after all'),
    usual: [t('Does not apply'), t('Client declined')],
  },
});

export default function SkipFields({
  kind,
  reason,
  onChange,
}: SkipFieldsProps) {
  const { offer, back, ...words } = skipWords()[kind];
  if (reason === undefined)
    return (
      <Button variant="plain" label={offer} onPress={() => onChange('')} />
    );
  return (
    <View style={styles.fields}>
      <ReasonFields
        {...words}
        hint={t('Dispatch is told.')}
        value={reason}
        onChange={onChange}
      />
      <Button
        variant="secondary"
        label={back}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.m, paddingTop: space.s },
});
