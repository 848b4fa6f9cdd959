// Gathers what a proof of delivery says.
import {
  closingVisit,
  describeFailReason,
  formatDate,
  formatDateTime,
  formatShortDistance,
  formatWindow,
  hasProof,
  inLocale,
  listOutcomeFacts,
  signatureAmong,
  t,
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

const titles = () => ({
  delivery: t('Proof of delivery'),
  pickup: t('Proof of pickup'),
  service: t('Proof of service'),
});
const attemptTitles = () => ({
  delivery: t('Proof of attempted delivery'),
  pickup: t('Proof of attempted pickup'),
  service: t('Proof of attempted service'),
});

function listFacts(
  task: TaskDetail,
  visit: Visit,
  hasSignature: boolean,
  { timezone, distanceUnit, currency }: Organisation
) {
  const ending = task.events.findLast(
    ({ id, toState }) => id === visit.endEventId && toState === visit.state
  );
  const booked = [
    formatDate(visit.date, 'shortWithYear'),
    formatWindow(visit, timezone),
  ];
  const facts: [string, string | false | null | undefined][] = [
    [t('Mistake'), visit.mistakeReason],
    [t('Task'), visit.title],
    [t('Reference'), visit.reference],
    [t('Client'), visit.clientName],
    [t('Address'), visit.address],
    [t('Booked for'), booked.filter(Boolean).join(', ')],
    [
      t('Arrived', { context: 'time' }),
      visit.arrivedAt && formatDateTime(visit.arrivedAt, timezone),
    ],
    [
      visitLabels()[visit.state],
      ending && `${formatDateTime(ending.at, timezone)} (${timezone})`,
    ],
    [
      visit.byOffice ? t('Office entry by') : t('Recorded by'),
      ending?.memberName,
    ],
    [
      t('Recorded at', { context: 'place' }),
      ending?.lat != null &&
        `${ending.lat.toFixed(5)}, ${ending.lng?.toFixed(5)}`,
    ],
    [
      t('From the pin'),
      ending?.metresFromPin != null &&
        formatShortDistance(ending.metresFromPin, distanceUnit),
    ],
    [
      t('Reason'),
      describeFailReason(visit.failReason) || visit.outcome?.officeReason,
    ],
    [t('Signed by'), visit.signerName],
    [
      t('Signature'),
      visit.signerName &&
        !hasSignature &&
        t('The driver’s phone has not yet sent the picture of the signature.'),
    ],
  ];
  return [
    ...facts.flatMap(([label, value]) => (value ? { label, value } : [])),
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
  if (mistakeReason) return t('Completed by mistake');
  return (state === 'failed' ? attemptTitles() : titles())[type];
}

const loadJpeg = ({ files }: ServerContext, proof: Proof) =>
  sharp(files.pathOf(proof.storageKey))
    .resize(PICTURE_SIDE_PX, PICTURE_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

function captionOf(proof: Proof, timezone: string) {
  const kind = proof.kind === 'photo' ? t('Photo') : t('Signature');
  return `${kind}, ${formatDateTime(proof.takenAt, timezone)}`;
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
    throw conflict('no_proof', () =>
      t('A task has proof once it is completed or has failed')
    );
  }
  const organisation = await readOrganisation(context.db, actor.orgId);
  const { name, timezone } = organisation;
  const locale = organisation.locale ?? actor.locale;
  const proofs = task.proofs.filter(({ id }) => visit.proofIds.includes(id));
  const signature = signatureAmong(proofs);
  const photos = proofs.filter(({ kind }) => kind === 'photo');
  const shown = signature ? [signature, ...photos] : photos;
  // One at a time, or they would take every helper thread from other requests.
  const pictures = [];
  for (const proof of shown) {
    signal.throwIfAborted();
    pictures.push({
      jpeg: await loadJpeg(context, proof),
      caption: inLocale(locale, () => captionOf(proof, timezone)),
    });
  }
  return printPdf({ log: context.log, signal, locale }, 'proof', {
    title: inLocale(locale, () => titleOf(visit)),
    subtitle: name,
    organisationName: name,
    facts: inLocale(locale, () =>
      listFacts(
        task,
        isShop(actor) ? withoutFirmsOwn(visit) : visit,
        signature !== undefined,
        organisation
      )
    ),
    pictures,
  });
}
