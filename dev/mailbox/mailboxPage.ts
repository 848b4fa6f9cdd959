// The page on which to read what the development server has mailed and texted.
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { BRAND } from '../../packages/server/src/services/brand';
import { codeIn, linkIn, type Mailbox, type ReceivedMail } from './mailbox';

const SHOWN_MAILS = 200;

function renderMail(mail: ReceivedMail, index: number) {
  const link = mail.html ? linkIn(mail) : /http\S+$/.exec(mail.text)?.[0];
  return `<article>
    <div>
      <h2>${escapeHtml(mail.subject)}</h2>
      <p>To ${escapeHtml(mail.to)} at ${mail.receivedAt.toLocaleTimeString('en-GB')}</p>
      ${mail.html ? `<a href="/mailbox/${index}">Read</a>` : `<blockquote>${escapeHtml(mail.text)}</blockquote>`}
      ${link ? `<a href="${escapeHtml(link)}" target="_blank">Open its link</a>` : ''}
    </div>
    <strong>${codeIn(mail) ?? ''}</strong>
  </article>`;
}

const renderPage = (articles: string[]) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Mailbox · Vanward</title>
<style>
  body { max-width: 600px; margin: 32px auto; padding: 0 20px; background: ${BRAND.inset}; font: 14px/1.5 system-ui, sans-serif }
  article { display: flex; gap: 16px; align-items: center; justify-content: space-between; margin: 12px 0; padding: 16px 20px; border-radius: 14px; background: ${BRAND.paper} }
  h2 { margin: 0; font-size: 16px }
  p { margin: 0 0 4px; color: ${BRAND.secondary} }
  a { margin-right: 12px; color: ${BRAND.blue} }
  blockquote { margin: 8px 0; padding: 10px 14px; border-radius: 14px; background: ${BRAND.inset}; white-space: pre-line; overflow-wrap: anywhere }
  strong { font-size: 28px; letter-spacing: 3px; user-select: all }
</style>
<h1>Development mailbox</h1>
<p>Every mail and text from this server lands here and goes no further.</p>
${articles.join('') || '<article>No mail yet. Ask for a sign-in code.</article>'}
</html>`;

export const mailboxPage = ({ mails }: Mailbox) =>
  Router()
    .get('/mailbox', (_request, response) => {
      response.send(
        renderPage(mails.map(renderMail).slice(-SHOWN_MAILS).reverse())
      );
    })
    .get('/mailbox/:index', (request, response) => {
      response.send(mails[Number(request.params.index)]?.html);
    });
