import { createHash } from 'node:crypto';
import { APP_URL_PREFIX } from '@kwitek/common';
import { escape } from 'es-toolkit';
import { getEnvironment } from '../config/environment.js';
import { createTranslator } from '../locales/index.js';
import { renderPage } from './layout.js';

// A phone opens the app at once, except for an invite: its reader rarely has the app yet, and Safari would show an
// error.
const SCRIPT = `
function applyFragment() {
  const appUrl = '${APP_URL_PREFIX}' + location.hash.slice(1);
  document.getElementById('app-link').href = appUrl;
  if (matchMedia('(pointer: coarse)').matches && !location.hash.startsWith('#invite')) location.href = appUrl;
}
addEventListener('load', applyFragment);
addEventListener('hashchange', applyFragment);`;

/** Allows the page's script in a Content-Security-Policy. */
export const LINK_PAGE_SCRIPT_SOURCE = `'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

function renderStoreLinks() {
  const { APP_STORE_URL, PLAY_STORE_URL } = getEnvironment();
  return Object.entries({ 'App Store': APP_STORE_URL, 'Google Play': PLAY_STORE_URL })
    .filter(([, url]) => url)
    .map(([name, url]) => `<a class="button secondary" href="${escape(url)}">${name}</a>`)
    .join('');
}

/** The page is the same for every link, because only the browser sees the fragment. */
export function renderLinkPage(language) {
  const translateKey = createTranslator(language, 'pages.link');
  const storeLinksHtml = renderStoreLinks();
  return renderPage({
    language,
    title: translateKey('title'),
    bodyHtml: `<p>${escape(translateKey('description'))}</p>
<a id="app-link" class="button primary" href="${APP_URL_PREFIX}">${escape(translateKey('button'))}</a>
<section>
<h2>${escape(translateKey('installTitle'))}</h2>
<p>${escape(translateKey(storeLinksHtml ? 'installSteps' : 'installStepsWithoutStore'))}</p>
${storeLinksHtml && `<nav>${storeLinksHtml}</nav>`}
</section>
<script>${SCRIPT}</script>`,
  });
}
