import { compact, escape } from 'es-toolkit';

// Inline, because many mail clients drop style sheets.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#0B100E;color:#EEF3EF;font:16px/1.5 -apple-system,Roboto,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:break-word',
  brand: 'margin:0 0 16px;color:#FFC13B;font-size:22px;font-weight:700',
  card: 'padding:24px;border-radius:20px;background:#141B18',
  title: 'margin:0;font-size:22px;line-height:1.3',
  paragraph: 'margin:16px 0 0',
  code: 'margin:16px 0 0;padding:16px;border-radius:12px;background:#3A3117;color:#FFC13B;font:700 28px Menlo,monospace;letter-spacing:4px;text-align:center',
  detail: 'margin:0;color:#9AA9A1;font-size:14px',
  footer: 'margin:16px 0 0;color:#9AA9A1;font-size:12px',
};

function renderElement(tagName, styleName, text) {
  return text ? `<${tagName} style="${STYLES[styleName]}">${escape(text)}</${tagName}>` : '';
}

function renderHtmlBlock({ text, detail, isCode }) {
  return renderElement('p', isCode ? 'code' : 'paragraph', text) + renderElement('p', 'detail', detail);
}

function renderHtml({ language, subject, blocks, footer }) {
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
</div>
</body>
</html>`;
}

function renderText({ subject, blocks, footer }) {
  const paragraphs = blocks.map(({ text, detail }) => compact([text, detail]).join('\n'));
  return [subject, ...paragraphs, `-- \n${footer}`].join('\n\n');
}

/** Returns a nodemailer message. Each block is `{text, detail?, isCode?}`, and every value is plain text. */
export function renderMail({ email, language }, { subject, blocks, footer }) {
  const content = { language, subject, blocks, footer };
  return {
    to: email,
    subject,
    text: renderText(content),
    html: renderHtml(content),
    // Suppresses out-of-office replies.
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
