// A driver's avatar, or the tray that stands for Unassigned.
import type { Member } from '@vanward/shared';
import Inbox from 'lucide-react-native/icons/inbox';
import { Avatar, IconTile } from '../ui';

interface DriverMarkProps {
  driver: Member | null;
  size?: number;
}

export default function DriverMark({ driver, size = 32 }: DriverMarkProps) {
  return driver ? (
    <Avatar member={driver} size={size} />
  ) : (
    <IconTile icon={Inbox} tone="neutral" size={size} />
  );
}
