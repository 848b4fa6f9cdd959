// The role of a list of options, which browsers know and phones do not.
import { Platform, type Role } from 'react-native';

export const LISTBOX_ROLE = (
  Platform.OS === 'web' ? 'listbox' : 'list'
) as Role;
