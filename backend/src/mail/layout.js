import { buildWebUrl } from '@kwitek/common';
import { compact, escape } from 'es-toolkit';
import parseAddresses from 'nodemailer/lib/addressparser';
import { getEnvironment } from '../config/environment.js';

// Inline, because many mail clients drop style sheets.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#0B100E;color:#EEF3EF;font:16px/1.5 -apple-system,Roboto,Arial,sans-serif',
  column: 'max-width:560px;margin:0 auto;overflow-wrap:break-word',
  brand: 'margin:0 0 16px;color:#FFC13B;font-size:22px;font-weight:700',
  card: 'padding:24px;border-radius:20px;background:#141B18',
  title: 'margin:0;font-size:22px;line-height:1.3',
  heading:
    'margin:20px 0 0;padding:20px 0 0;border-top:1px solid #28332E;font-size:18px;font-weight:700;line-height:1.3',
  quote: 'margin:8px 0 0;padding:12px 14px;border-radius:12px;background:#212B27',
  paragraph: 'margin:16px 0 0',
  code: 'margin:16px 0 0;padding:16px 4px;border-radius:12px;background:#3A3117;color:#FFC13B;font:700 28px Menlo,monospace;letter-spacing:4px;text-align:center',
  button:
    'display:block;margin:20px 0 0;padding:14px 16px;border-radius:26px;background:#FFC13B;color:#14110A;font-weight:700;text-align:center;text-decoration:none',
  note: 'margin:16px 0 0;color:#9AA9A1;font-size:14px',
  detail: 'margin:0;color:#9AA9A1;font-size:14px',
  footer: 'margin:16px 0 0;color:#9AA9A1;font-size:12px',
  footerLink: 'display:inline-block;padding:13px 0;color:#9AA9A1;font-size:12px',
};

function renderElement(tagName, styleName, text) {
  if (!text) return '';
  return `<${tagName} style="${STYLES[styleName]}">${escape(text).replaceAll('\n', '<br>')}</${tagName}>`;
}

function renderAnchor(styleName, { text, url }) {
  return `<a href="${escape(url)}" style="${STYLES[styleName]}">${escape(text)}</a>`;
}

function buildLinkUrl(link) {
  return buildWebUrl(getEnvironment().PUBLIC_URL, link);
}

function renderHtmlBlock({ text, detail, link, url = link && buildLinkUrl(link), style = 'paragraph' }) {
  if (url) return renderAnchor('button', { text, url });
  return renderElement('p', style, text) + renderElement('p', 'detail', detail);
}

function renderHtml({ language, subject, blocks, footer, unsubscribeLink }) {
  return `<!doctype html>
<html lang="${language}">
<head><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="dark"></head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
${renderElement('p', 'brand', 'Kwitek')}
<div style="${STYLES.card}">
${renderElement('h1', 'title', subject)}
${blocks.map(renderHtmlBlock).join('\n')}
</div>
${renderElement('p', 'footer', footer)}
${unsubscribeLink ? renderAnchor('footerLink', unsubscribeLink) : ''}
</div>
</body>
</html>`;
}

function renderTextBlock({ text, detail, link, url = link && buildLinkUrl(link), style }) {
  if (url) return `${text}:\n${url}`;
  // The indentation keeps users' text from passing for the mail's own lines.
  if (style === 'quote') return text?.replace(/^(?=.)/gm, '    ');
  return compact([text, detail]).join('\n');
}

function renderText({ subject, blocks, footer, unsubscribeLink }) {
  const unsubscribeText = unsubscribeLink && `${unsubscribeLink.text}:\n${unsubscribeLink.url}`;
  return compact([subject, ...blocks.map(renderTextBlock), `-- \n${footer}`, unsubscribeText]).join('\n\n');
}

/** A mail client would decode `=?…?=` in users' text as an RFC 2047 word. An invisible U+2060 prevents that. */
function escapeHeaderText(text) {
  return text.replaceAll('=?', '=\u2060?');
}

/** The name is the same in every language, because mail clients show and filter a sender by it. */
function getSender(panelName) {
  const [sender] = parseAddresses(getEnvironment().MAIL_FROM);
  return panelName ? { ...sender, name: escapeHeaderText(`${panelName} via Kwitek`) } : sender;
}

/** Mail clients thread the mails that refer to one message, even if they have never seen it. */
function getThreadFields(threadId) {
  const rootMessageId = `<${threadId}@${new URL(getEnvironment().PUBLIC_URL).hostname}>`;
  return { inReplyTo: rootMessageId, references: rootMessageId };
}

/** RFC 8058. `prepared` keeps nodemailer from folding the URL. */
function getUnsubscribeHeaders({ url }) {
  return {
    'List-Unsubscribe': { prepared: true, value: `<${url}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

/**
 * Returns a nodemailer message, whose sender is named after `panelName` if that is given. A block is
 * `{text, detail?, style?}` with a key of `STYLES`, or the mail's one button, `{text, link}` or, to
 * leave Kwitek, `{text, url}`. Every text is plain.
 * Mails with the same `threadId` form a thread. `unsubscribeLink` is `{text, url}`.
 */
export function renderMail({ email, language }, { panelName, threadId, ...content }) {
  const { subject, unsubscribeLink } = content;
  return {
    from: getSender(panelName),
    to: email,
    subject: escapeHeaderText(subject),
    text: renderText(content),
    html: renderHtml({ ...content, language }),
    ...(threadId && getThreadFields(threadId)),
    headers: {
      // Suppresses out-of-office replies.
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeLink && getUnsubscribeHeaders(unsubscribeLink)),
    },
  };
}
