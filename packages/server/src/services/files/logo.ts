// The logo on an organisation's mails and tracking pages.
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { readOrganisation, saveOrganisation } from '../rows/organisationRows';
import { readLogo } from './contents';

export const LOGO_FILE = { mime: 'image/png', fileName: 'logo.png' };

/** The one before is left to the sweep. */
const saveLogoKey = (
  context: ServerContext,
  orgId: string,
  logoStorageKey: string | null
) =>
  changeOrg(context, orgId, async change => {
    await saveOrganisation(change, { logoStorageKey });
    return readOrganisation(change.tx, orgId);
  });

export async function setLogo(
  context: ServerContext,
  orgId: string,
  bytes: Buffer
) {
  const storageKey = randomUUID();
  await context.files.put(storageKey, await readLogo(bytes));
  return saveLogoKey(context, orgId, storageKey);
}

export const removeLogo = (context: ServerContext, orgId: string) =>
  saveLogoKey(context, orgId, null);
