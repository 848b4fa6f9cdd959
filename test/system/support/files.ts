// Documents to upload, and fetching what a task holds.
import { randomBytes } from 'node:crypto';
import type { TaskDetail } from '@vanward/shared';
import type { Person } from '../../support/firm';

export const somePdf = (size = 200) =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size)], size);

export const attach = (person: Person, task: { id: string }, bytes: Buffer) =>
  person
    .post(`/tasks/${task.id}/documents`)
    .attach('file', bytes, 'Private note.pdf');

export const download = async (
  person: Person,
  { storageKey }: { storageKey: string }
) =>
  (await person.get(`/files/${storageKey}`).responseType('blob').expect(200))
    .body as Buffer;

export const filesOf = (person: Person, { documents, proofs }: TaskDetail) =>
  Promise.all([...documents, ...proofs].map(file => download(person, file)));
