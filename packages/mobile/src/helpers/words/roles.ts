// The roles, in words.
import { ROLES, t, type Role } from '@vanward/shared';

interface RoleWords {
  label: string;
  duties: string;
  invitedBy: (inviter: string) => string;
  change: (name: string) => string;
}

export const roleWords = (): Record<Role, RoleWords> => ({
  admin: {
    label: t('Admin'),
    duties: t('Dispatches, and also manages the team and the settings.'),
    invitedBy: inviter =>
      t('{inviter} invited you to join as an admin.', { inviter }),
    change: name => t('Make {name} an admin?', { name }),
  },
  dispatcher: {
    label: t('Dispatcher'),
    duties: t('Enters tasks, plans routes and watches the day.'),
    invitedBy: inviter =>
      t('{inviter} invited you to join as a dispatcher.', { inviter }),
    change: name => t('Make {name} a dispatcher?', { name }),
  },
  driver: {
    label: t('Driver'),
    duties: t('Works their own route, and sees only their own tasks.'),
    invitedBy: inviter =>
      t('{inviter} invited you to join as a driver.', { inviter }),
    change: name => t('Make {name} a driver?', { name }),
  },
});

export const roleOptions = () =>
  ROLES.map(value => ({
    value,
    label: roleWords()[value].label,
  })).reverse();
