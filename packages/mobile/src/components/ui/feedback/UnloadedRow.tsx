// Stands in a card for rows that could not be loaded, which would otherwise seem not to exist.
import { t } from '@vanward/shared';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import AppIcon from '../content/AppIcon';
import IconTile from '../content/IconTile';
import ListRow from '../lists/ListRow';

interface UnloadedRowProps {
  /** Such as "The messages could not be loaded". */
  title: string;
  onRetry: () => unknown;
}

export default function UnloadedRow({ title, onRetry }: UnloadedRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={CloudAlert} tone="trouble" size={32} />}
      title={title}
      detail={t('Load again')}
      detailTone="info"
      trailing={<AppIcon icon={RotateCw} size={18} tone="info" />}
      onPress={() => onRetry()}
    />
  );
}
