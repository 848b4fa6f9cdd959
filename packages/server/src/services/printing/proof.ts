// Gathers what a proof of delivery says.
import {
  closingVisit,
  formatDate,
  formatDateTime,
  formatShortDistance,
  formatWindow,
  hasProof,
  listOutcomeFacts,
  signatureAmong,
  visitLabels,
  type Organisation,
  type Proof,
  type TaskDetail,
  type Visit,
} from '@vanward/shared';
import sharp from 'sharp';
import type { ServerContext } from '../../context';
import { isShop, type Actor } from '../actor';
import { conflict } from '../errors';
import { readTaskDetail } from '../tasks/detail';
import { readOrganisation } from '../rows/organisationRows';
import { printPdf } from './printPdf';

const PICTURE_SIDE_PX = 1200;

const TITLES = {
  delivery: 'Proof of delivery',
  pickup: 'Proof of pickup',
  service: 'Proof of service',
};
const ATTEMPT_TITLES = {
  delivery: 'Proof of attempted delivery',
  pickup: 'Proof of attempted pickup',
  service: 'Proof of attempted service',
};

function listFacts(
  task: TaskDetail,
  visit: Visit,
  hasSignature: boolean,
  { timezone, distanceUnit, currency }: Organisation
) {
  const ending = task.events.findLast(
    ({ id, toState }) => id === visit.endEventId && toState === visit.state
  );
  const facts = {
    Mistake: visit.mistakeReason,
    Task: visit.title,
    Reference: visit.reference,
    Client: visit.clientName,
    Address: visit.address,
    'Booked for': [
      formatDate(visit.date, 'shortWithYear'),
      formatWindow(visit, timezone),
    ]
      .filter(Boolean)
      .join(', '),
    Arrived: visit.arrivedAt && formatDateTime(visit.arrivedAt, timezone),
    [visitLabels()[visit.state]]:
      ending && `${formatDateTime(ending.at, timezone)} (${timezone})`,
    [visit.byOffice ? 'Office entry by' : 'Recorded by']: ending?.memberName,
    'Recorded at':
      ending?.lat != null &&
      `${ending.lat.toFixed(5)}, ${ending.lng?.toFixed(5)}`,
    'From the pin':
      ending?.metresFromPin != null &&
      formatShortDistance(ending.metresFromPin, distanceUnit),
    Reason: visit.failReason ?? visit.outcome?.officeReason,
    'Signed by': visit.signerName,
    Signature:
      visit.signerName &&
      !hasSignature &&
      'The driver’s phone has not yet sent the picture of the signature.',
  };
  return [
    ...Object.entries(facts).flatMap(([label, value]) =>
      value ? { label, value } : []
    ),
    ...listOutcomeFacts(visit.outcome, currency),
  ];
}

/** A shop's proof holds no more of the firm's own records than its key may read. */
const withoutFirmsOwn = (visit: Visit): Visit => ({
  ...visit,
  clientName: visit.clientId ? null : visit.clientName,
  mistakeReason: null,
  outcome: visit.outcome && {
    ...visit.outcome,
    answers: [],
    skipped: {},
    officeReason: null,
  },
});

function titleOf({ state, type, mistakeReason }: Visit) {
  if (mistakeReason) return 'Completed by mistake';
  return (state === 'failed' ? ATTEMPT_TITLES : TITLES)[type];
}

async function loadPicture(
  { files }: ServerContext,
  proof: Proof,
  timezone: string
) {
  const jpeg = await sharp(files.pathOf(proof.storageKey))
    .resize(PICTURE_SIDE_PX, PICTURE_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  const kind = proof.kind === 'photo' ? 'Photo' : 'Signature';
  return {
    jpeg,
    caption: `${kind}, ${formatDateTime(proof.takenAt, timezone)}`,
  };
}

export async function printProof(
  context: ServerContext,
  actor: Actor,
  taskId: string,
  visitNumber: number | undefined,
  signal: AbortSignal
) {
  const task = await readTaskDetail(context, actor, taskId);
  const visit = visitNumber
    ? task.visits.find(({ number }) => number === visitNumber)
    : (closingVisit(task.visits) ??
      task.visits.find(({ mistakeReason }) => mistakeReason));
  if (!visit || !hasProof(visit)) {
    throw conflict(
      'no_proof',
      'A task has proof once it is completed or has failed'
    );
  }
  const organisation = await readOrganisation(context.db, actor.orgId);
  const { name, timezone } = organisation;
  const proofs = task.proofs.filter(({ id }) => visit.proofIds.includes(id));
  const signature = signatureAmong(proofs);
  const photos = proofs.filter(({ kind }) => kind === 'photo');
  const shown = signature ? [signature, ...photos] : photos;
  // One at a time, or they would take every helper thread from other requests.
  const pictures = [];
  for (const proof of shown) {
    signal.throwIfAborted();
    pictures.push(await loadPicture(context, proof, timezone));
  }
  return printPdf({ log: context.log, signal }, 'proof', {
    title: titleOf(visit),
    subtitle: name,
    organisationName: name,
    facts: listFacts(
      task,
      isShop(actor) ? withoutFirmsOwn(visit) : visit,
      signature !== undefined,
      organisation
    ),
    pictures,
  });
}
