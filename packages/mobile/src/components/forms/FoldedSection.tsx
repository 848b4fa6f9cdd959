// A run of a form's fields that stays folded away until it is opened or has a value.
import { t } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, Divider, ListRow } from '../ui';
import { takeFocus } from '../../helpers/keys/takeFocus';
import { space } from '../../theme/tokens';
import FormSection from './FormSection';

interface FoldedSectionProps {
  title: string;
  /** Says what is inside while it is folded. */
  summary: string;
  inUse: boolean;
  children: ReactNode;
}

export default function FoldedSection({
  title,
  summary,
  inUse,
  children,
}: FoldedSectionProps) {
  // It stays open once it has been, so that emptying a field does not hide it.
  const [openedBy, setOpenedBy] = useState<'use' | 'press'>();
  if (inUse && !openedBy) setOpenedBy('use');

  if (openedBy)
    return (
      <View
        ref={openedBy === 'press' ? takeFocus : undefined}
        tabIndex={-1}
        dataSet={{ ringless: true }}
      >
        <FormSection title={title} aside={t('Optional')}>
          {children}
        </FormSection>
      </View>
    );
  return (
    <View style={styles.folded}>
      <Divider />
      <ListRow
        flush
        aria-expanded={false}
        tone="info"
        title={title}
        detail={summary}
        trailing={<AppIcon icon={Plus} tone="info" />}
        onPress={() => setOpenedBy('press')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ folded: { gap: space.m } });
