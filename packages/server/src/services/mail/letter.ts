// Lays a mail out twice, as plain text and as a page in the product's colours.
/* eslint-disable words/untranslated -- Markup reads as words. */
import { inLocale, labelled, t, type Locale } from '@vanward/shared';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { BRAND } from '../brand';
import type { Mail } from './channels';

export interface Letter {
  to: string;
  /** In which it is worded. */
  locale: Locale;
  subject: string;
  paragraphs: string[];
  code?: string;
  action: { label: string; url: string };
  footnote: string;
  /** A mail to a client comes from the firm, and not from the product. Its logo is a PNG. */
  firm?: { name: string; logo?: Buffer };
  optOut?: { pageUrl: string; postUrl: string };
}

// Most mail apps show no SVG.
const mark = await sharp(
  Buffer.from(
    `<svg width="96" height="96" viewBox="0 0 64 64"><rect width="64" height="64" rx="15" fill="${BRAND.blue}"/><path d="${BRAND.mark}" fill="none" stroke="${BRAND.paper}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  )
)
  .png()
  .toBuffer();

const block = (style: string, text: string) =>
  `<p style="margin:0 0 16px;${style}">${escapeHtml(text)}</p>`;

const picture = (png: Buffer) =>
  `<img src="data:image/png;base64,${png.toString('base64')}" alt="" height="36" style="margin-right:10px;vertical-align:middle">`;

function letterhead(firm: Letter['firm']) {
  const { name, logo } = firm ?? { name: BRAND.name, logo: mark };
  return `${logo ? picture(logo) : ''}<span style="vertical-align:middle">${escapeHtml(name)}</span>`;
}

const optOutLabel = (locale: Locale) =>
  inLocale(locale, () => t('Stop these messages'));

const asHtml = ({
  locale,
  subject,
  paragraphs,
  code,
  action,
  footnote,
  firm,
  optOut,
}: Letter) => `<!doctype html>
<html lang="${locale}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:32px 16px;overflow-wrap:break-word;background:${BRAND.inset};color:${BRAND.text};font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:440px;margin:auto;padding:24px;border-radius:14px;background:${BRAND.paper}">
<p style="margin:0 0 24px;font-size:18px;font-weight:700">${letterhead(firm)}</p>
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.25">${escapeHtml(subject)}</h1>
${paragraphs.map(paragraph => block('white-space:pre-line', paragraph)).join('')}
${code ? block(`padding:16px;border-radius:12px;background:${BRAND.inset};font-size:32px;font-weight:700;letter-spacing:6px;text-align:center`, code) : ''}
<a href="${escapeHtml(action.url)}" style="display:block;margin:24px 0;padding:13px;border-radius:12px;background:${BRAND.blue};color:${BRAND.paper};font-weight:600;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>
${block(`margin:0;font-size:13px;color:${BRAND.secondary}`, footnote)}
${optOut ? `<a href="${escapeHtml(optOut.pageUrl)}" style="display:inline-block;margin-top:12px;font-size:13px;color:${BRAND.secondary}">${escapeHtml(optOutLabel(locale))}</a>` : ''}
</div></body></html>`;

export function composeMail(letter: Letter): Mail {
  const { to, subject, paragraphs, code, action, footnote, optOut } = letter;
  const link = (label: string, url: string) =>
    `${inLocale(letter.locale, () => labelled(label)).trimEnd()}\n${url}`;
  const parts = [
    ...paragraphs,
    code,
    link(action.label, action.url),
    footnote,
    optOut && link(optOutLabel(letter.locale), optOut.pageUrl),
  ];
  return {
    to,
    subject,
    text: parts.filter(Boolean).join('\n\n'),
    html: asHtml(letter),
    fromName: letter.firm?.name,
    unsubscribeUrl: optOut?.postUrl,
  };
}
