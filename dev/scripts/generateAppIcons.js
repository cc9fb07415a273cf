import path from 'node:path';

import sharp from 'sharp';

import { theme } from '../../frontend/src/constants/theme.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend/assets');
const { accent, onAccent } = theme.colors;

/** Draws the ticket on a 1024-unit canvas. Notches, perforation and check mark are holes in one shape. */
function drawTicket({ color, scale }) {
  const perforation = [-84, -28, 28, 84].map((y) => `<circle cx="150" cy="${y}" r="15"/>`).join('');
  return `
    <mask id="holes" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
      <circle cx="150" cy="-196" r="58"/>
      <circle cx="150" cy="196" r="58"/>
      ${perforation}
      <path d="M-196 -16 L-140 78 L18 -44" fill="none" stroke="black" stroke-width="58"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(512 512) rotate(-20) scale(${scale})">
      <rect x="-330" y="-196" width="660" height="392" rx="64" fill="${color}" mask="url(#holes)"/>
    </g>`;
}

function drawIcon(cornerRadius) {
  const background = `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${accent}"/>`;
  return background + drawTicket({ color: onAccent, scale: 1 });
}

function renderImage(content, edgePx = 1024) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(edgePx);
}

const imagesByFileName = {
  // The App Store rejects an icon that has an alpha channel.
  'icon.png': renderImage(drawIcon(0)).removeAlpha(),
  // Android launchers may mask everything outside the central 61 % of the layer.
  'adaptive-icon.png': renderImage(drawTicket({ color: onAccent, scale: 0.68 })),
  // Android uses only the alpha channel of a notification icon.
  'notification-icon.png': renderImage(drawTicket({ color: 'white', scale: 1.3 }), 96),
  'splash-icon.png': renderImage(drawIcon(280)),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
