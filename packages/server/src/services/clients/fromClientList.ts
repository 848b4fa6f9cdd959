// Marks what follows for tasks from a change to a client or a standing order, so that their history says so.
import type { OrgChange } from '../../db/changeOrg';

export const fromClientList = (change: OrgChange): OrgChange => ({
  ...change,
  via: change.via ?? { kind: 'client_list' },
});
