// Documents and proof.
import { fileApi } from '@vanward/shared';
import { sendFile } from '../../middleware/sendFile';
import { hangUpSignal, serve, serveChange } from '../../middleware/serve';
import { attachDocument, detachDocument } from '../../services/files/documents';
import { locateFile } from '../../services/files/download';
import { addProof, removePhoto } from '../../services/files/proofs';

export const fileRoutes = [
  serve(fileApi.attach, ({ context, actor, params, body, file }) =>
    attachDocument(context, actor, params.id, file, body.id)
  ),
  serveChange(fileApi.detach, ({ context, actor, params }) =>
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
  serveChange(fileApi.removePhoto, ({ context, actor, params }) =>
    removePhoto(context, actor, params.id, params.photoId)
  ),
  serve(fileApi.download, async ({ context, actor, params, response }) =>
    sendFile(response, await locateFile(context, actor, params.storageKey))
  ),
];
