// The roles, in words.
import { ROLES, type Role } from '@vanward/shared';

interface RoleWords {
  label: string;
  duties: string;
  invitedBy: (inviter: string) => string;
  change: (name: string) => string;
}

export const roleWords = (): Record<Role, RoleWords> => ({
  admin: {
    label: 'Admin',
    duties: 'Dispatches, and also manages the team and the settings.',
    invitedBy: inviter => `${inviter} invited you to join as an admin.`,
    change: name => `Make ${name} an admin?`,
  },
  dispatcher: {
    label: 'Dispatcher',
    duties: 'Enters tasks, plans routes and watches the day.',
    invitedBy: inviter => `${inviter} invited you to join as a dispatcher.`,
    change: name => `Make ${name} a dispatcher?`,
  },
  driver: {
    label: 'Driver',
    duties: 'Works their own route, and sees only their own tasks.',
    invitedBy: inviter => `${inviter} invited you to join as a driver.`,
    change: name => `Make ${name} a driver?`,
  },
});

export const ROLE_OPTIONS = ROLES.map(value => ({
  value,
  label: roleWords()[value].label,
})).reverse();
