// Documents and proof.
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { fileApi } from '@vanward/shared';
import { hangUpSignal, serve } from '../../middleware/serve';
import { attachDocument, detachDocument } from '../../services/files/documents';
import { locateFile } from '../../services/files/download';
import { addProof, removePhoto } from '../../services/files/proofs';

export const fileRoutes = [
  serve(fileApi.attach, ({ context, actor, params, body, file }) =>
    attachDocument(context, actor, params.id, file, body.id)
  ),
  serve(fileApi.detach, ({ context, actor, params }) =>
    detachDocument(context, actor, params.id)
  ),
  serve(fileApi.addProof, ({ context, actor, params, body, file, response }) =>
    addProof(
      context,
      actor,
      params.id,
      body,
      file.bytes,
      hangUpSignal(response)
    )
  ),
  serve(fileApi.removePhoto, ({ context, actor, params }) =>
    removePhoto(context, actor, params.id, params.photoId)
  ),
  serve(fileApi.download, async ({ context, actor, params, response }) => {
    const { path, mime, fileName } = await locateFile(
      context,
      actor,
      params.storageKey
    );
    response
      .attachment(fileName)
      .type(mime)
      .set('Content-Security-Policy', "default-src 'none'; sandbox");
    // The data folder itself may be a hidden one.
    const options = { dotfiles: 'allow', cacheControl: false } as const;
    await promisify((done: (error?: Error) => void) =>
      response.sendFile(resolve(path), options, done)
    )();
  }),
];
