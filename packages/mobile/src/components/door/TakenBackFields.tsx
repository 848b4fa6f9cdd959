// Goods that leave with the driver, such as empties or an old sofa.
import {
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEMS,
  MAX_QUANTITY,
  t,
  type Item,
} from '@vanward/shared';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import X from 'lucide-react-native/icons/x';
import type { DraftProps } from '../../helpers/outcomeDraft';
import { space } from '../../theme/tokens';
import { FieldFrame } from '../forms';
import { Button, Counter, IconButton, TextBox } from '../ui';

export default function TakenBackFields({
  draft: { takenBack },
  onChange,
}: DraftProps) {
  const replace = (line: Item, ...others: Item[]) =>
    onChange({
      takenBack: takenBack.flatMap(other => (other === line ? others : other)),
    });
  const handleAdd = () =>
    onChange({
      takenBack: [...takenBack, { id: uuid(), name: '', quantity: 1 }],
    });

  return (
    <FieldFrame label={takenBack.length > 0 ? t('Taken back') : undefined}>
      {takenBack.map(line => (
        <View key={line.id} style={styles.line}>
          <View style={styles.name}>
            <TextBox
              label={t('What was taken back')}
              placeholder={t('Empty crates')}
              autoFocus={line.name === ''}
              maxLength={MAX_ITEM_NAME_LENGTH}
              value={line.name}
              onChangeText={name => replace(line, { ...line, name })}
              trailing={
                <IconButton
                  icon={X}
                  label={t('Remove this line')}
                  onPress={() => replace(line)}
                />
              }
            />
          </View>
          <Counter
            name={line.name}
            min={1}
            max={MAX_QUANTITY}
            value={line.quantity}
            onChange={quantity => replace(line, { ...line, quantity })}
          />
        </View>
      ))}
      {takenBack.length < MAX_ITEMS && (
        <Button
          variant="secondary"
          icon={PackagePlus}
          label={t('Take something back')}
          onPress={handleAdd}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  name: { flexGrow: 1, flexBasis: 160 },
});
