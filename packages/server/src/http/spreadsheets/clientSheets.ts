// The client list in from a spreadsheet, and out as one.
import { clientSheetApi } from '@vanward/shared';
import { sendCsv } from '../../middleware/sendCsv';
import { hangUpSignal, serve } from '../../middleware/serve';
import { exportClients } from '../../services/spreadsheets/clients/exportClients';
import {
  previewClients,
  saveClientImport,
} from '../../services/spreadsheets/clients/importClients';

export const clientSheetRoutes = [
  serve(clientSheetApi.preview, ({ context, actor, file, body, response }) =>
    previewClients(context, actor, file.bytes, body, hangUpSignal(response))
  ),
  serve(clientSheetApi.save, ({ context, actor, body }) =>
    saveClientImport(context, actor, body.clients)
  ),
  serve(clientSheetApi.download, async ({ context, actor, response }) =>
    sendCsv(response, 'clients', await exportClients(context.db, actor))
  ),
];
