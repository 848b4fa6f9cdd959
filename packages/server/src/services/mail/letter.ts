// Lays a mail out twice, as plain text and as a page in the product's colours.
import escapeHtml from 'escape-html';
import { BRAND } from '../brand';
import type { Mail } from './channels';

interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
  code?: string;
  action: { label: string; url: string };
  footnote: string;
}

const block = (style: string, text: string) =>
  `<p style="margin:0 0 16px;${style}">${escapeHtml(text)}</p>`;

const asHtml = ({
  subject,
  paragraphs,
  code,
  action,
  footnote,
}: Letter) => `<!doctype html>
<html lang="en"><body style="margin:0;padding:32px 16px;background:${BRAND.inset};color:${BRAND.text};font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:440px;margin:auto;padding:32px;border-radius:14px;background:${BRAND.paper}">
${block(`font-weight:700;font-size:18px;color:${BRAND.blue}`, 'Vanward')}
${block('font-weight:600;font-size:20px', subject)}
${paragraphs.map(paragraph => block('', paragraph)).join('')}
${code ? block(`padding:16px;border-radius:12px;background:${BRAND.inset};font-size:32px;font-weight:700;letter-spacing:6px;text-align:center`, code) : ''}
<a href="${escapeHtml(action.url)}" style="display:block;margin:24px 0;padding:13px;border-radius:12px;background:${BRAND.blue};color:${BRAND.paper};font-weight:600;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>
${block(`margin:0;font-size:13px;color:${BRAND.secondary}`, footnote)}
</div></body></html>`;

export function composeMail(letter: Letter): Mail {
  const { to, subject, paragraphs, code, action, footnote } = letter;
  const parts = [
    ...paragraphs,
    code,
    `${action.label}:\n${action.url}`,
    footnote,
  ];
  return {
    to,
    subject,
    text: parts.filter(Boolean).join('\n\n'),
    html: asHtml(letter),
  };
}
