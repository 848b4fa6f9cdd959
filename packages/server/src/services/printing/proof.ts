// Gathers what a proof of delivery says.
import {
  formatDate,
  formatDateTime,
  formatWindow,
  hasProof,
  STATE_LABELS,
  type Proof,
  type TaskDetail,
} from '@vanward/shared';
import sharp from 'sharp';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { readTaskDetail } from '../tasks/detail';
import { readOrganisation } from '../rows/organisationRows';
import { printPdf } from './printPdf';

const PICTURE_SIDE_PX = 1200;

function listFacts(task: TaskDetail, timezone: string) {
  const ending = task.events.findLast(
    ({ toState, recorded }) => toState === task.state && !recorded
  );
  const arrival = task.events.findLast(
    ({ toState, memberId }) =>
      toState === 'arrived' && memberId === ending?.memberId
  );
  const facts = {
    Task: task.title,
    Reference: task.reference,
    Client: task.clientName,
    Address: task.address,
    'Booked for': [
      formatDate(task.date, 'd LLL yyyy'),
      formatWindow(task, timezone),
    ]
      .filter(Boolean)
      .join(', '),
    Arrived: arrival && formatDateTime(arrival.at, timezone),
    [STATE_LABELS[task.state]]:
      `${formatDateTime(task.stateAt, timezone)} (${timezone})`,
    'Recorded by': ending?.memberName,
    'Recorded at':
      ending?.lat != null &&
      `${ending.lat.toFixed(5)}, ${ending.lng?.toFixed(5)}`,
    Reason: task.state === 'failed' && task.failReason,
    'Signed by': task.signerName,
  };
  return Object.entries(facts).flatMap(([label, value]) =>
    value ? { label, value } : []
  );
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
  taskId: string
) {
  const task = await readTaskDetail(context, actor, taskId);
  if (!hasProof(task.state)) {
    throw conflict(
      'no_proof',
      'A task has proof once it is completed or has failed'
    );
  }
  const { name, timezone } = await readOrganisation(context.db, actor.orgId);
  const shown = [
    ...task.proofs.filter(({ storageKey }) => storageKey === task.signatureKey),
    ...task.proofs.filter(({ kind }) => kind === 'photo'),
  ];
  return printPdf(context.log, 'proof', {
    title: `Proof of ${task.state === 'failed' ? 'attempted ' : ''}${task.type}`,
    subtitle: name,
    organisationName: name,
    facts: listFacts(task, timezone),
    pictures: await Promise.all(
      shown.map(proof => loadPicture(context, proof, timezone))
    ),
  });
}
