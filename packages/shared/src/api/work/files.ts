// Documents that a dispatcher attaches, and the proof that a driver collects.
import { z } from 'zod';
import { MEGABYTE } from '../../units';
import { endpoint } from '../endpoint';
import {
  deviceInstantSchema,
  idParams,
  idSchema,
  instantSchema,
} from '../fields';

export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_DOCUMENTS = 10;
export const MAX_PHOTOS = 20;

const storedFileSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  storageKey: idSchema,
  uploadedBy: idSchema,
  createdAt: instantSchema,
});

export const documentSchema = storedFileSchema.extend({ fileName: z.string() });
export type TaskDocument = z.infer<typeof documentSchema>;

export const PROOF_KINDS = ['signature', 'photo'] as const;

export const proofSchema = storedFileSchema.extend({
  kind: z.enum(PROOF_KINDS),
  actionId: idSchema.nullable(),
  takenAt: instantSchema,
});
export type Proof = z.infer<typeof proofSchema>;

const upload = { maxBytes: MAX_FILE_BYTES };

export const fileApi = {
  attach: endpoint({
    method: 'post',
    path: '/tasks/:id/documents',
    summary: 'Attach a PDF, JPEG, PNG or WebP file to a task',
    access: 'dispatcher',
    params: idParams,
    upload,
    body: z.object({ id: idSchema.optional() }),
    response: documentSchema,
    status: 201,
  }),
  detach: endpoint({
    method: 'delete',
    path: '/documents/:id',
    summary: 'Remove a document from its task',
    access: 'dispatcher',
    params: idParams,
  }),
  addProof: endpoint({
    method: 'post',
    path: '/tasks/:id/proofs',
    summary: 'Upload a signature or photo, before or after its action arrives',
    access: 'driver',
    formerDrivers: true,
    params: idParams,
    upload,
    body: z.object({
      id: idSchema,
      kind: z.enum(PROOF_KINDS),
      /** A signature needs the id of its Complete action. */
      actionId: idSchema.optional(),
      takenAt: deviceInstantSchema,
    }),
    response: proofSchema,
    status: 201,
  }),
  removePhoto: endpoint({
    method: 'delete',
    path: '/tasks/:id/proofs/:photoId',
    summary:
      'Remove a photo of your own, before its upload or up to a week after',
    access: 'driver',
    formerDrivers: true,
    params: idParams.extend({ photoId: idSchema }),
  }),
  download: endpoint({
    method: 'get',
    path: '/files/:storageKey',
    summary: 'Download a document, signature or photo',
    access: 'member',
    params: z.object({ storageKey: idSchema }),
    produces: 'application/octet-stream',
  }),
};
