// The roles, in words.
import { ROLES, type Role } from '@vanward/shared';

export const ROLE_WORDS: Record<
  Role,
  { label: string; asOne: string; duties: string }
> = {
  admin: {
    label: 'Admin',
    asOne: 'an admin',
    duties: 'Dispatches, and also manages the team and the settings.',
  },
  dispatcher: {
    label: 'Dispatcher',
    asOne: 'a dispatcher',
    duties: 'Enters tasks, plans routes and watches the day.',
  },
  driver: {
    label: 'Driver',
    asOne: 'a driver',
    duties: 'Works their own route, and sees only their own tasks.',
  },
};

export const ROLE_OPTIONS = ROLES.map(value => ({
  value,
  label: ROLE_WORDS[value].label,
})).reverse();
