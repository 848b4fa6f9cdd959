// The real outbox against the real server, through every kind of mishap. SIMULATION_STEPS and SIMULATION_SEED vary it.
import { MESSAGES, reloadsIn, STEPS, toMillis } from '@vanward/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { locationPoints } from '../../packages/server/src/db/schema';
import { poll, readTask } from '../support/work';
import { eachPhone } from './support/eachPhone';
import { sizeOfPicture } from '../support/pictures';
import { simulateWork } from './support/road/workingDays';

const newPhone = eachPhone();
const stepCount = Number(process.env.SIMULATION_STEPS ?? 150);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

test(
  'no confirmed work is lost, doubled, mistimed or put on another task',
  { timeout: 120_000 + stepCount * 1000 },
  async ({ annotate, onTestFailed }) => {
    const phone = await newPhone();
    const {
      server,
      firm,
      driver: { id: driverId },
    } = phone;
    const {
      taskIds,
      steps,
      photos,
      reloads,
      pointTimes,
      doubtfulPointTimes,
      refusals,
      shown,
      shownPayments,
      mistakes,
      loads,
      events,
    } = await simulateWork(phone, { seed, stepCount });
    const signed = steps.filter(step => step.signature !== undefined);
    await annotate(
      JSON.stringify({
        steps: steps.length,
        signatures: signed.length,
        photos: photos.length,
        reloads: reloads.length,
        mistakes: mistakes.length,
        loads: loads.size,
        points: pointTimes.length,
        refusals: refusals.size,
        events,
      })
    );

    let suspectId: string | undefined;
    onTestFailed(async () => {
      if (!suspectId) return;
      const tapped = steps.filter(step => step.taskId === suspectId);
      const stored = await readTask(firm.admin, { id: suspectId });
      console.log(JSON.stringify({ seed, driverId, tapped, stored }));
    });

    // A Start while the server holds another task open is the one honest refusal of a confirmed tap.
    for (const entry of refusals.values()) {
      suspectId = entry.taskId;
      expect(entry.refusal, JSON.stringify(entry)).toBe(
        MESSAGES.finishCurrentTask()
      );
    }

    const visitDates = new Set<string>();
    for (const id of taskIds) {
      suspectId = id;
      const task = await readTask(firm.admin, { id });
      for (const { date } of task.visits) visitDates.add(date);
      const taken = steps.filter(
        step => step.taskId === id && !refusals.has(step.id)
      );
      const [creation] = task.history;
      const history = task.events.filter(
        event =>
          event.memberId === driverId &&
          event.id !== creation.id &&
          !refusals.has(event.id)
      );
      expect(
        history.map(event => [event.id, event.toState, toMillis(event.at)])
      ).toEqual(taken.map(step => [step.id, STEPS[step.type].to, step.at]));

      const proofs = kind => task.proofs.filter(proof => proof.kind === kind);
      expect(
        proofs('photo')
          .map(proof => [proof.id, toMillis(proof.takenAt)])
          .sort()
      ).toEqual(
        photos
          .filter(photo => photo.taskId === id)
          .map(photo => [photo.id, photo.at])
          .sort()
      );
      expect(proofs('signature').map(proof => proof.actionId)).toEqual(
        signed.filter(step => step.taskId === id).map(step => step.id)
      );

      const completion = taken.find(step => step.type === 'complete');
      if (completion)
        expect(task).toMatchObject({ state: 'completed', driverId });
      if (completion?.signature !== undefined) {
        const image = await firm.admin
          .get(`/files/${task.signatureKey}`)
          .responseType('blob')
          .expect(200);
        expect(await sharp(image.body).metadata()).toMatchObject(
          sizeOfPicture(completion.signature)
        );
        expect(task.signerName).toBe(`Client ${completion.signature}`);
      }
      if (completion?.outcome)
        expect(task.outcome).toMatchObject({
          ...completion.outcome,
          officeReason: null,
        });
      expect(task.flags.includes('mistake')).toBe(mistakes.includes(id));
      const stayedTheirs =
        creation.toState === 'assigned' &&
        task.history
          .slice(1)
          .every(({ changes }) => !changes.driverId && !changes.date);
      if (loads.has(id) && stayedTheirs)
        expect(task.loaded?.items).toEqual(loads.get(id));
      const onPhone = shown.find(other => other.id === id);
      if (onPhone) expect(onPhone.state).toBe(task.state);
    }
    suspectId = undefined;

    const payments = [];
    for (const date of visitDates)
      payments.push(
        ...(await firm.admin.get('/payments').query({ date })).body.payments
      );
    expect(payments.map(({ id, amount }) => [id, amount]).sort()).toEqual(
      steps
        .filter(step => step.outcome)
        .map(({ id, outcome }) => [id, outcome.amountCollected])
        .sort()
    );
    expect(payments).toEqual(expect.arrayContaining(shownPayments));

    for (const date of new Set(reloads.map(reload => reload.date))) {
      const { routes } = await poll(firm.admin, { from: date, to: date });
      const route = routes.find(found => found.driverId === driverId);
      expect(
        reloadsIn(route.steps).flatMap(({ doneAt }) =>
          doneAt ? toMillis(doneAt) : []
        )
      ).toEqual(
        reloads.filter(reload => reload.date === date).map(({ at }) => at)
      );
    }

    const stored = await server.context.db
      .select({ at: locationPoints.at })
      .from(locationPoints)
      .orderBy(locationPoints.at);
    const doubtful = new Set(doubtfulPointTimes);
    expect(
      stored.map(({ at }) => toMillis(at)).filter(at => !doubtful.delete(at))
    ).toEqual(pointTimes);
  }
);
