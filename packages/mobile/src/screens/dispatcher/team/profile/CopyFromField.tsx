// Offers the other drivers' vehicles, hours and places, so that a fleet is typed only once.
import type { Member } from '@vanward/shared';
import { Avatar, SelectBox } from '../../../../components/ui';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { describeProfile } from './profileWords';

interface CopyFromFieldProps {
  driver: Member;
  onCopy: (other: Member) => void;
}

const isSetUp = (driver: Member) =>
  driver.startPlace ??
  driver.endPlace ??
  driver.workHours ??
  driver.workBreak ??
  driver.capacity;

export default function CopyFromField({ driver, onCopy }: CopyFromFieldProps) {
  const others = useAppSelector(selectDrivers).filter(
    other => other.id !== driver.id && isSetUp(other)
  );
  if (others.length === 0) return null;

  function handleChange(id: string) {
    const other = others.find(found => found.id === id);
    if (other) onCopy(other);
  }
  return (
    <SelectBox
      quiet
      label="Fill in"
      placeholder="Copy from another driver"
      options={others.map(other => ({
        value: other.id,
        label: other.name,
        detail: describeProfile(other),
        leading: <Avatar member={other} size={32} />,
      }))}
      value=""
      onChange={handleChange}
    />
  );
}
