// PDFs and figures to download.
import { exportApi } from '@vanward/shared';
import { sendCsv } from '../../middleware/sendCsv';
import { hangUpSignal, serve } from '../../middleware/serve';
import { printLabels } from '../../services/printing/labels';
import { printProof } from '../../services/printing/proof';
import { printRunSheets } from '../../services/printing/runSheets';
import { exportAnalytics } from '../../services/spreadsheets/writing/exportAnalytics';
import { exportVisits } from '../../services/spreadsheets/writing/exportVisits';

export const exportRoutes = [
  serve(
    exportApi.proof,
    async ({ context, actor, params, query, response }) => {
      const pdf = await printProof(
        context,
        actor,
        params.id,
        query.visit,
        hangUpSignal(response)
      );
      response.attachment('proof.pdf').send(pdf);
    }
  ),
  serve(exportApi.runSheets, async ({ context, actor, query, response }) => {
    const pdf = await printRunSheets(
      context,
      actor,
      query,
      hangUpSignal(response)
    );
    response.attachment(`run-sheets-${query.date}.pdf`).send(pdf);
  }),
  serve(exportApi.labels, async ({ context, actor, query, response }) => {
    const pdf = await printLabels(
      context,
      actor,
      query,
      hangUpSignal(response)
    );
    response.attachment(`labels-${query.date}.pdf`).send(pdf);
  }),
  serve(exportApi.visits, async ({ context, actor, query, response }) =>
    sendCsv(
      response,
      `visits-${query.from}-to-${query.to}`,
      await exportVisits(context, actor, query)
    )
  ),
  serve(exportApi.analytics, async ({ context, actor, query, response }) =>
    sendCsv(
      response,
      `analytics-${query.from}-to-${query.to}`,
      await exportAnalytics(context, actor, query)
    )
  ),
];
