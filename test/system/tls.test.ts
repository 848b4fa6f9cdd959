// The server with TLS on every side: to its mail server, to its database, to a webhook, and from a proxy in front.
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { createServer as httpsServer, request } from 'node:https';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { TLSSocket } from 'node:tls';
import { generate } from 'selfsigned';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { linkIn, openMailbox } from '../../dev/mailbox/mailbox';
import { openSmtpChannel } from '../../packages/server/src/services/mail/smtp';
import { makeFirm, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { inProduction } from './support/production';

const PASSWORD = 'p@ss/word';
const A_MAIL = { to: 'a@example.com', subject: 'Hi', text: 'Hi', html: 'Hi' };

const production = inProduction();
let identity: { key: string; cert: string };
let trusting: { NODE_EXTRA_CA_CERTS: string };

beforeAll(async () => {
  const made = await generate([{ name: 'commonName', value: 'Test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
  identity = { key: made.private, cert: made.cert };
  trusting = { NODE_EXTRA_CA_CERTS: join(production.release.folder, 'ca.pem') };
  await writeFile(trusting.NODE_EXTRA_CA_CERTS, made.cert);
});

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

/** A mail server that wants a password, and notes whether each one came inside TLS. */
async function openAccount(options = {}, host?: string) {
  const signIns: boolean[] = [];
  const mailbox = await openMailbox(0, host, {
    ...identity,
    authOptional: false,
    allowInsecureAuth: true,
    onAuth({ password }, { secure }, done) {
      signIns.push(secure);
      if (password === PASSWORD) done(null, { user: 'vanward' });
      else done(new Error('Wrong password'));
    },
    ...options,
  });
  onTestFinished(mailbox.close);
  const urlWith = (password: string, scheme = 'smtp') =>
    mailbox.url.replace(
      'smtp://',
      `${scheme}://vanward:${encodeURIComponent(password)}@`
    );
  return { mails: mailbox.mails, signIns, urlWith };
}
const sendThrough = (url: string) =>
  openSmtpChannel(url, 'dispatch@example.com').send(A_MAIL);

test.each([
  ['STARTTLS', 'smtp', { disabledCommands: [] }],
  ['implicit TLS', 'smtps', { secure: true }],
])(
  'mail goes over %s, to a trusted certificate only',
  async (_, scheme, options) => {
    const account = await openAccount(options);
    const SMTP_URL = account.urlWith(PASSWORD, scheme);
    await expect(sendThrough(SMTP_URL)).rejects.toThrow(/self.signed/);
    expect(account.signIns).toEqual([]);

    const server = await production.start({ ...trusting, SMTP_URL });
    onTestFinished(() => server.stop());
    const email = uniqueEmail();
    await server.nobody
      .post('/auth/codes', { email })
      .expect(202, { delayed: false });
    expect(account.mails.map(mail => mail.to)).toEqual([email]);
    expect(new Set(account.signIns)).toEqual(new Set([true]));
  }
);

// Linux also has loopback at 127.0.0.2, which the server takes for another machine.
test.runIf(process.platform === 'linux')(
  'a password is not sent to another machine that offers no STARTTLS',
  async () => {
    const account = await openAccount({}, '127.0.0.2');
    for (const query of ['', '?ignoreTLS=true', '?requireTLS=false'])
      await expect(
        sendThrough(account.urlWith(PASSWORD) + query)
      ).rejects.toMatchObject({ status: 'server_refused' });
    expect(account.signIns).toEqual([]);
  }
);

test('on this machine TLS is not needed, and a wrong password is a refusal', async () => {
  const account = await openAccount();
  await expect(sendThrough(account.urlWith('wrong'))).rejects.toMatchObject({
    status: 'server_refused',
  });
  await sendThrough(account.urlWith(PASSWORD));
  expect(account.mails).toHaveLength(1);
});

test('a webhook goes over HTTPS, to a trusted certificate only', async () => {
  const port = await listen(
    httpsServer(identity, (_, response) => response.end())
  );
  const faults = [];
  for (const start of [startTestServer, () => production.start(trusting)]) {
    const server = await start();
    onTestFinished(() => server.stop());
    const { admin } = await makeFirm(server, { drivers: 0 });
    const { body } = await admin.post('/webhooks', {
      url: `https://127.0.0.1:${port}`,
    });
    faults.push((await admin.post(`/webhooks/${body.id}/test`)).body.fault);
  }
  expect(faults).toEqual(['bad_certificate', null]);
});

test('a database with a private CA stops the start with the way to trust it', async () => {
  const port = await listen(
    createServer(socket =>
      socket.once('data', () => {
        // PostgreSQL's agreement to begin TLS.
        socket.write('S');
        new TLSSocket(socket, { ...identity, isServer: true }).on(
          'error',
          () => undefined
        );
      })
    )
  );
  await expect(
    production.start({
      DATABASE_URL: `postgres://vanward@127.0.0.1:${port}/vanward?sslmode=require`,
    })
  ).rejects.toThrow(/certificate is not trusted.*sslrootcert=/);
});

test('behind an HTTPS proxy, people sign in by secure links and cannot choose their own address', async () => {
  let behind = '';
  let visitor = '192.0.2.1';
  const port = await listen(
    httpsServer(identity, (incoming, outgoing) => {
      const { method, headers, url } = incoming;
      const forwardedFor = [headers['x-forwarded-for'] ?? [], visitor].flat();
      incoming.pipe(
        httpRequest(
          behind + url,
          {
            method,
            headers: { ...headers, 'x-forwarded-for': forwardedFor.join() },
          },
          answer =>
            answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers))
        )
      );
    })
  );
  const PUBLIC_URL = `https://127.0.0.1:${port}`;
  const server = await startTestServer({
    settings: { PUBLIC_URL, PROXY_COUNT: '1' },
  });
  onTestFinished(() => server.stop());
  behind = server.url;
  async function post(path: string, body: object, headers = {}) {
    const call = request(`${PUBLIC_URL}/api${path}`, {
      method: 'POST',
      ca: identity.cert,
      agent: false,
      headers: { 'content-type': 'application/json', ...headers },
    });
    const [answer] = await once(call.end(JSON.stringify(body)), 'response');
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: await json(answer),
    };
  }

  const email = uniqueEmail();
  expect(await post('/auth/codes', { email })).toMatchObject({
    status: 202,
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
  const link = new URL(linkIn(server.mailbox.mails.at(-1)));
  expect(link.origin).toBe(PUBLIC_URL);
  expect(
    await post('/auth/sessions', { link: link.searchParams.get('link') })
  ).toMatchObject({ status: 200, body: { email } });

  await server.context.limits.signInsByNetwork.spend(visitor, 998);
  const forged = { 'x-forwarded-for': '192.0.2.2' };
  expect((await post('/auth/codes', { email }, forged)).status).toBe(429);
  visitor = '192.0.2.2';
  expect((await post('/auth/codes', { email })).status).toBe(202);
});
