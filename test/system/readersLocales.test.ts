// Who gets which locale in mail, PDFs and spreadsheets. Dates and clocks show it, whatever the catalogues say.
import { addDays, instantAt } from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { testWithFirm } from '../support/eachFirm';
import { uniqueEmail } from '../support/firm';
import { lastMailTo } from '../support/mail';
import { readPdf } from '../support/pdf';
import { importSheet, previewSheet } from '../support/spreadsheets';
import { act, wholeStop } from '../support/work';

const test = testWithFirm({ texts: true });

const choose = (person, locale, path = '/me') =>
  person.patch(path, { locale }).expect(200);

test("clients' mail and texts are in the firm's locale, whoever sends them", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  await admin
    .patch(`/members/${ana.id}`, {
      workHours: { start: '14:00', end: '18:00' },
      startPlace: { address: 'Depot', lat: 52, lng: -1 },
    })
    .expect(200);
  await choose(admin, 'fr-FR');
  async function tell(locale, contact) {
    await choose(admin, locale, '/organisation');
    await firm.addTask({ date, driverId: ana.id, ...contact });
    await admin.post('/slots', { date }).expect(200);
    return lastMailTo(server, contact.clientEmail ?? contact.clientPhone);
  }

  const mail = await tell('de-DE', { clientEmail: uniqueEmail() });
  expect(mail.text).toMatch(
    new RegExp(
      `(Mo|Di|Mi|Do|Fr|Sa|So)\\., ${Number(date.slice(8))}\\. .*14:00–16:00`
    )
  );
  expect(mail.html).toContain('lang="de-DE"');
  const { text } = await tell('en-US', { clientPhone: '+12025550142' });
  expect(text).toContain('2:00 PM-4:00 PM');
  const french = await tell('fr-FR', { clientEmail: uniqueEmail() });
  expect(french.text).toContain('Suivre votre visite\u00a0:\nhttp');
});

test('an invite and a sign-in mail fall back until their reader has chosen', async ({
  server,
  admin,
}) => {
  async function localeOfMail(email, send) {
    const count = server.mailbox.mails.filter(({ to }) => to === email).length;
    await send(email);
    const { html } = await lastMailTo(server, email, count + 1);
    return /lang="(.*?)"/.exec(html)?.[1];
  }
  const invite = email =>
    admin.post('/invites', { email, role: 'dispatcher' }).expect(201);
  await choose(admin, 'fr-FR');
  expect(await localeOfMail(uniqueEmail(), invite)).toBe('fr-FR');
  await choose(admin, 'de-DE', '/organisation');
  expect(await localeOfMail(uniqueEmail(), invite)).toBe('de-DE');

  const askForCode = email =>
    admin
      .post('/auth/codes', { email })
      .unset('Authorization')
      .set('Accept-Language', 'es-MX')
      .expect(202);
  expect(await localeOfMail(uniqueEmail(), askForCode)).toBe('es-MX');
  expect(await localeOfMail(admin.email, askForCode)).toBe('fr-FR');
});

test("a run sheet is in the locale of whoever prints it, and labels in the firm's", async ({
  firm,
  admin,
  ana,
}) => {
  const date = '2031-03-04';
  const at = time => instantAt(date, time, firm.organisation.timezone);
  await firm.addTask({
    date,
    driverId: ana.id,
    windowStart: at('10:30'),
    windowEnd: at('12:30'),
  });
  await choose(admin, 'en-US');
  await choose(admin, 'de-DE', '/organisation');
  async function print(name) {
    const { body } = await admin
      .get(`/exports/${name}?date=${date}`)
      .responseType('blob')
      .expect(200);
    return (await readPdf(body)).text;
  }
  expect(await print('run-sheets')).toMatch(
    /Tuesday, March 4, 2031.*10:30\sAM–12:30\sPM/
  );
  expect(await print('labels')).toContain('Di., 4. März');
});

test('a sheet is read alike in every locale, and only its problems are worded differently', async ({
  admin,
}) => {
  const sheet =
    'Name,Lat,Lng,Date,Weight,Window,Barcode\nAda,52,-1,03/04/2031,1.5,2pm-4pm,A1';
  const choices = { importId: crypto.randomUUID() };
  await choose(admin, 'de-DE');
  const [german] = (await previewSheet(admin, sheet, choices)).rows;
  await choose(admin, 'en-US');
  const [american] = (await previewSheet(admin, sheet, choices)).rows;
  expect(german.task).toEqual(american.task);
  expect(german.problems[0].message).toMatch(/3\. April.*4\. März/);
  expect(american.problems[0].message).toMatch('April 3 or March 4');
});

test('exports are the same whoever asks, even after an import in another language', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const date = firm.today();
  const at = time => instantAt(date, time, firm.organisation.timezone);
  const task = await firm.addTask({
    date,
    driverId: ana.id,
    weight: 1234.5,
    windowStart: at('08:00'),
    windowEnd: at('16:00'),
  });
  await act(ana, ...wholeStop(task, ago));
  await admin
    .post('/clients', {
      id: crypto.randomUUID(),
      name: 'Ada',
      address: 'Mill Lane',
      lat: 52,
      lng: -1,
      openingHours: { 1: [{ start: '08:00', end: '16:00' }] },
    })
    .expect(201);
  const paths = [
    ...['tasks', 'visits', 'analytics'].map(
      name => `/exports/${name}?from=${date}&to=${date}`
    ),
    '/exports/clients',
    '/imports/template',
  ];
  const csv = {
    bom: true,
    // A visit's plan is filled in a moment after its start.
    columns: headings =>
      headings.map(heading => !heading.startsWith('Planned') && heading),
  };
  const download = () =>
    Promise.all(
      paths.map(async path =>
        parse((await admin.get(path).expect(200)).text, csv)
      )
    );

  const english = await download();
  expect(english).toMatchObject([
    [{ Weight: '1234.5', 'Window end': '16:00', Status: 'Completed' }],
    [{ 'Time window': '08:00–16:00', Status: 'Completed' }],
    [{ Date: date, Completed: '1' }],
    [{ Monday: '08:00–16:00', Tuesday: 'Closed' }],
    [{ Type: 'delivery', 'Signature required': 'No' }],
  ]);
  for (const locale of ['de-DE', 'es-US']) {
    await choose(admin, locale);
    await choose(admin, locale, '/organisation');
    await importSheet(admin, `Name,Lat,Lng,Date\n${locale},52,-1,2031-03-04`);
    expect(await download()).toEqual(english);
  }
});
