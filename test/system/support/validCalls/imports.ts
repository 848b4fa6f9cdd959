// Calls that work for the routes of importing tasks.
import { randomUUID } from 'node:crypto';
import { CLIENT_PHONE, type Scene } from '../scene';
import { byId, newTask, type ValidCalls } from './common';

const SHEET = `Title,Address,Latitude,Longitude,Phone\nBox,2 Mill Lane,52,-1,${CLIENT_PHONE}`;

const importChoices = ({ date }: Scene) => ({
  date,
  importId: randomUUID(),
  progressId: randomUUID(),
  dateOrder: 'dayFirst',
  onlyRow: 2,
  columns: JSON.stringify(['title', 'address', 'lat', 'lng', 'clientPhone']),
  fixes: JSON.stringify([{ row: 2, cells: { title: 'Crate' } }]),
});

export const IMPORT_CALLS: ValidCalls = {
  'POST /imports/preview': scene => ({
    body: importChoices(scene),
    file: { name: 'orders.csv', bytes: Buffer.from(SHEET) },
  }),
  'POST /imports/preview-pasted': scene => ({
    body: { ...importChoices(scene), text: SHEET },
  }),
  async 'POST /imports/:id/undo'(scene) {
    const importId = randomUUID();
    await scene.admin.post('/imports', {
      importId,
      rows: [{ task: newTask(scene) }],
    });
    return byId({ id: importId });
  },
  'POST /imports': scene => ({
    body: {
      rows: [{ task: newTask(scene), assumed: ['type'] }],
      layout: { key: 'layout', columns: ['title', null] },
    },
  }),
};
