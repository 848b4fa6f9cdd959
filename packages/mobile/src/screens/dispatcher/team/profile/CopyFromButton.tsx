// Offers the other drivers' vehicles, hours and places, so that a fleet is typed only once.
import { t, type Member } from '@vanward/shared';
import Copy from 'lucide-react-native/icons/copy';
import { MenuButton } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { describeProfile } from './profileWords';

interface CopyFromButtonProps {
  driver: Member;
  onCopy: (other: Member) => void;
}

const isSetUp = ({
  startPlace,
  endPlace,
  workHours,
  workBreak,
  capacity,
  maxWeight,
  maxDayMin,
}: Member) =>
  [
    startPlace,
    endPlace,
    workHours,
    workBreak,
    capacity,
    maxWeight,
    maxDayMin,
  ].some(Boolean);

export default function CopyFromButton({
  driver,
  onCopy,
}: CopyFromButtonProps) {
  const units = useOrganisation();
  const others = useAppSelector(selectDrivers).filter(
    other => other.id !== driver.id && isSetUp(other)
  );
  if (others.length === 0) return null;
  return (
    <MenuButton
      showLabel
      variant="tinted"
      icon={Copy}
      label={t('Copy from another driver')}
      items={others.map(other => ({
        label: other.name,
        detail: describeProfile(other, units),
        onPress: () => onCopy(other),
      }))}
    />
  );
}
