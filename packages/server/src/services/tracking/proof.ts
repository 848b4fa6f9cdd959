// What a client may see of a completed visit: its items and photos, and never its notes, checklist or money.
import {
  closingVisit,
  describeItem,
  describeOutcome,
  inLocale,
  isDelivered,
  type Locale,
  type Organisation,
  type Tracking,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { notFound } from '../errors';
import { LOGO_FILE } from '../files/logo';
import { listProofs } from '../rows/fileRows';
import type { TaskRow } from '../rows/taskRows';
import { loadVisits } from '../rows/visitRows';
import { visitOf } from '../visits/showVisits';
import { openLink } from './openLink';

/** The visit that completed the task, and all of its visits. */
export async function loadCompletion(db: Queryable, task: TaskRow) {
  if (!isDelivered(task)) return undefined;
  const visits =
    (await loadVisits(db, task.orgId, [task.id])).get(task.id) ?? [];
  const visit = closingVisit(visits);
  return visit && { visit, visits };
}

const showsProof = (organisation: Organisation, task: TaskRow) =>
  organisation.showProofToClients && isDelivered(task);

async function listPhotos(db: Queryable, task: TaskRow) {
  const completion = await loadCompletion(db, task);
  if (!completion) return [];
  return (await listProofs(db, task.orgId, [task.id])).filter(
    proof =>
      proof.kind === 'photo' &&
      visitOf(proof, completion.visits) === completion.visit
  );
}

export async function readProof(
  db: Queryable,
  organisation: Organisation,
  task: TaskRow,
  locale: Locale
): Promise<Tracking['proof']> {
  if (!showsProof(organisation, task)) return null;
  const photos = await listPhotos(db, task);
  return inLocale(locale, () => {
    const facts =
      task.outcome && describeOutcome(task.outcome, organisation.currency);
    return {
      items: facts?.items ?? task.items.map(describeItem),
      takenBack: facts?.takenBack ?? [],
      photoKeys: photos.map(photo => photo.storageKey),
    };
  });
}

export async function locateTrackedFile(
  context: ServerContext,
  token: string,
  storageKey: string
) {
  const { row, organisation } = await openLink(context, token);
  const path = context.files.pathOf(storageKey);
  if (storageKey === organisation.logoStorageKey) return { path, ...LOGO_FILE };
  const photos = showsProof(organisation, row)
    ? await listPhotos(context.db, row)
    : [];
  const mime = photos.find(photo => photo.storageKey === storageKey)?.mime;
  if (!mime) throw notFound('file');
  return { path, mime, fileName: mime.replace('image/', 'photo.') };
}
