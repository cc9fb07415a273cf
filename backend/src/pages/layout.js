import { escape } from 'es-toolkit';

const STYLE_SHEET = `
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: #0B100E; color: #EEF3EF;
  font: 16px/1.4 -apple-system, Roboto, Arial, sans-serif }
main { box-sizing: border-box; width: 100%; max-width: 420px; padding: 32px 24px }
h1 { margin: 0 0 8px; font-size: 28px; line-height: 34px }
h2 { margin: 0 0 4px; font-size: 18px }
p { margin: 0; color: #9AA9A1; overflow-wrap: anywhere }
section { margin-top: 32px; padding: 20px; border-radius: 20px; background: #141B18 }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px }
.brand { margin-bottom: 24px; color: #FFC13B; font-size: 22px; font-weight: 700 }
.button { display: block; padding: 15px 12px; border-radius: 26px; font-weight: 700; text-align: center;
  text-decoration: none }
button { width: 100%; border: 0; font: inherit; cursor: pointer }
.button:active { opacity: 0.7 }
.primary { margin-top: 24px; background: #FFC13B; color: #14110A }
.secondary { flex: 1; background: #28332E; color: #EEF3EF; white-space: nowrap }`;

/** `title` is plain text. The caller escapes every value in `bodyHtml`. */
export function renderPage({ language, title, bodyHtml }) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<link rel="icon" href="data:,">
<style>${STYLE_SHEET}</style>
</head>
<body>
<main>
<p class="brand">Kwitek</p>
<h1>${escape(title)}</h1>
${bodyHtml}
</main>
</body>
</html>`;
}
