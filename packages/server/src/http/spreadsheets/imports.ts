// Spreadsheets in and out.
import { importApi } from '@vanward/shared';
import { sendCsv } from '../../middleware/sendCsv';
import { hangUpSignal, serve } from '../../middleware/serve';
import {
  listImports,
  undoImport,
} from '../../services/spreadsheets/importing/history';
import { previewImport } from '../../services/spreadsheets/importing/preview';
import { saveImport } from '../../services/spreadsheets/importing/save';
import { exportTasks } from '../../services/spreadsheets/writing/exportTasks';
import { writeTemplate } from '../../services/spreadsheets/writing/template';

export const importRoutes = [
  serve(importApi.preview, ({ context, actor, file, body, response }) =>
    previewImport(context, actor, file.bytes, body, hangUpSignal(response))
  ),
  serve(
    importApi.previewPasted,
    ({ context, actor, body: { text, ...choices }, response }) =>
      previewImport(context, actor, text, choices, hangUpSignal(response))
  ),
  serve(importApi.save, ({ context, actor, body }) =>
    saveImport(context, actor, body)
  ),
  serve(importApi.list, async ({ context, actor }) => ({
    imports: await listImports(context, actor.orgId),
  })),
  serve(importApi.undo, ({ context, actor, params }) =>
    undoImport(context, actor, params.id)
  ),
  serve(importApi.template, async ({ context, actor, response }) =>
    sendCsv(
      response,
      'vanward-template',
      await writeTemplate(context.db, actor.orgId)
    )
  ),
  serve(importApi.exportTasks, async ({ context, actor, query, response }) =>
    sendCsv(
      response,
      `tasks-${query.from}-to-${query.to}`,
      await exportTasks(context, actor, query)
    )
  ),
];
