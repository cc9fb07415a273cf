import sharp from 'sharp';

import { drawLandscape } from './landscape.js';
import { drawCheckoutScreen, drawMapScreen, drawStampScreen, drawTrailListScreen } from './screens.js';
import {
  INK,
  MUTED_INK,
  PAPER,
  drawButton,
  drawCanvas,
  drawCircle,
  drawGradient,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawText,
} from './shapes.js';

const COFFEES = [
  { origin: 'Ethiopia', notes: 'jasmine, peach', color: '#E2623B' },
  { origin: 'Colombia', notes: 'cocoa, cherry', color: '#1F6F5C' },
  { origin: 'Kenya', notes: 'blackcurrant', color: '#33306B' },
  { origin: 'Brazil', notes: 'hazelnut, toffee', color: '#A8324A' },
];

function drawBanner(paletteName, headline, subline) {
  return drawCanvas(1440, 600, [
    drawLandscape(paletteName),
    drawText(80, 170, headline, 68, { fill: 'white', weight: 700 }),
    drawText(82, 216, subline, 28, { fill: 'white' }),
  ]);
}

function drawWebsiteCover() {
  const menu = ['Rooms', 'Trails', 'Sauna', 'Contact'].map((label, index) =>
    drawText(540 + index * 90, 42, label, 18),
  );
  const page = [
    drawRect(0, 0, 1100, 72, PAPER),
    drawPath('M36 50 54 20 64 36 70 28 84 50Z', INK) + drawText(96, 45, 'Tatra Lodge', 25, { weight: 700 }),
    ...menu,
    drawButton(920, 12, 150, 'Book a stay', '#E2623B'),
    drawGroup('translate(0 72) scale(0.764)', [
      drawBanner('dusk', 'Wake up in the Tatras', 'Twelve rooms, right on the trail'),
    ]),
  ];
  return drawCanvas(1440, 600, [
    drawGradient(1440, 600, ['#F7C9A3', '#E58F7B']),
    drawGroup('translate(170 104)', [
      drawRect(-10, -10, 1120, 560, '#FFFFFF55', 30),
      drawCanvas(1100, 530, page, 22),
    ]),
  ]);
}

function drawAppCover() {
  const phones = [drawTrailListScreen, drawMapScreen, drawStampScreen].map((drawScreen, index) =>
    drawGroup(`translate(${165 + index * 385} ${index === 1 ? 100 : 140}) scale(0.87)`, [
      drawRect(-12, -12, 414, 804, '#0E1420', 54),
      drawScreen(42),
      drawRect(145, 14, 100, 28, '#0E1420', 14),
    ]),
  );
  return drawCanvas(1440, 600, [drawGradient(1440, 600, ['#2F8F76', '#17493F']), ...phones]);
}

function drawCoffeeBag({ origin, notes, color }, transform) {
  return drawGroup(transform, [
    drawRect(-128, 338, 256, 22, '#3A1E0A33', 11),
    drawPath('M-100 0H100V34L116 340Q116 350 104 350H-104Q-116 350-116 340L-100 34Z', color),
    drawPath('M-100 0H100V30H-100Z M84 30H100L116 340Q116 350 104 350H92Z', '#00000026'),
    drawText(0, 92, 'ziarno', 42, { fill: 'white', weight: 700, anchor: 'middle' }),
    drawRect(-80, 126, 160, 186, PAPER, 10),
    drawCircle(0, 186, 34, color) + drawLine('M12 156C-20 176 20 196-12 216', PAPER, 5),
    drawText(0, 260, origin, 26, { weight: 700, anchor: 'middle' }),
    drawText(0, 286, notes, 16, { fill: MUTED_INK, anchor: 'middle' }),
  ]);
}

function drawProductPhoto(width, coffees) {
  const bags = coffees.map((coffee, index) =>
    drawCoffeeBag(coffee, `translate(${width / 2 + (index - (coffees.length - 1) / 2) * 300} 122)`),
  );
  return drawCanvas(width, 600, [
    drawGradient(width, 420, ['#F9E6C8', '#F1CF9F']),
    drawRect(0, 420, width, 180, '#DDAE74'),
    ...bags,
  ]);
}

function drawBrandBoard() {
  const swatches = ['#5B8DEF', '#9AD9C6', '#F4E9D8', '#F2795C'].map((color, index) =>
    drawRect(880 + index * 140, 0, 140, 600, color),
  );
  return drawCanvas(1440, 600, [
    drawRect(0, 0, 1440, 600, '#1B2A4E'),
    drawPath('M200 200 220 280 300 300 220 320 200 400 180 320 100 300 180 280Z', '#9AD9C6'),
    drawText(340, 312, 'Northline', 100, { fill: 'white', weight: 700 }),
    drawText(346, 366, 'Design and development', 34, { fill: '#9FB3DC' }),
    ...swatches,
    drawText(1160, 370, 'Aa', 200, { fill: '#1B2A4E', weight: 700, anchor: 'middle' }),
  ]);
}

const DRAWINGS = {
  websiteCover: drawWebsiteCover,
  appCover: drawAppCover,
  shopCover: () => drawProductPhoto(1440, COFFEES),
  brandBoard: drawBrandBoard,
  productPhoto: () => drawProductPhoto(760, COFFEES.slice(0, 2)),
  winterPhoto: () => drawLandscape('winter'),
  duskPhoto: () => drawLandscape('dusk'),
  winterBanner: () => drawBanner('winter', 'Winter weekends', 'The third night is on us'),
  summerBanner: () => drawBanner('summer', 'Summer on the trail', 'Guided walks every morning'),
  brokenCheckout: () => drawCheckoutScreen({ isFixed: false }),
  fixedCheckout: () => drawCheckoutScreen({ isFixed: true }),
  trailListScreen: drawTrailListScreen,
  mapScreen: drawMapScreen,
  stampScreen: drawStampScreen,
};

/** Renders the drawing `imageName` as a JPEG file, `{name, mimeType, buffer}`. */
export async function renderImage(imageName) {
  const svg = Buffer.from(DRAWINGS[imageName]());
  const buffer = await sharp(svg, { density: 108 }).jpeg({ quality: 90 }).toBuffer();
  return { name: `${imageName}.jpg`, mimeType: 'image/jpeg', buffer };
}
