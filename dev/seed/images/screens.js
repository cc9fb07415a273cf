import { range } from 'es-toolkit';

import { drawLandscape } from './landscape.js';
import {
  INK,
  MUTED_INK,
  PAPER,
  drawButton,
  drawCanvas,
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawText,
} from './shapes.js';

const BRAND_COLOR = '#E2623B';
const BOLD = { weight: 700 };
const MUTED = { fill: MUTED_INK };

/** Draws a 390 x 780 phone screen with a status bar. */
function drawScreen(parts, radius) {
  const statusBar = drawText(34, 34, '9:41', 15, BOLD) + drawRect(330, 22, 26, 13, INK, 4);
  return drawCanvas(390, 780, [drawRect(0, 0, 390, 780, PAPER), ...parts, statusBar], radius);
}

function drawPhotoCard(y, paletteName, title, subtitle) {
  const photo = drawCanvas(350, 140, [drawGroup('scale(0.2431)', [drawLandscape(paletteName)])], 16);
  return drawGroup(`translate(20 ${y})`, [
    photo,
    drawText(2, 168, title, 18, BOLD),
    drawText(2, 190, subtitle, 14, MUTED),
  ]);
}

function drawPriceRow([label, price], index) {
  const y = 370 + index * 48;
  const priceText = drawText(368, y, price, 16, { weight: 700, anchor: 'end' });
  return drawText(22, y, label, 16) + priceText + drawRect(22, y + 18, 346, 1, '#E2DDD3');
}

/** The booking page, with its cookie bar over the Pay button unless `isFixed`. */
export function drawCheckoutScreen({ isFixed }) {
  const cookieBar = drawGroup('translate(0 672)', [
    drawRect(0, 0, 390, 108, `${INK}F2`),
    drawText(22, 44, 'We use cookies to improve your stay.', 16, { fill: 'white' }),
    drawText(22, 72, 'Read our privacy policy', 14, { fill: '#9FB3CC' }),
    drawLine('M40-26C150-52 376-44 380 6S60 64 16 20C-4-6 40-34 120-42', '#FF2D2D', 5),
  ]);
  const prices = [
    ['3 nights', '1 260 zł'],
    ['Breakfast for two', '240 zł'],
    ['Sauna', '90 zł'],
    ['Local tax', '12 zł'],
  ];
  return drawScreen([
    drawText(20, 92, 'Your booking', 28, BOLD),
    drawPhotoCard(116, 'winter', 'Attic room with a view', 'Friday to Monday · 2 guests'),
    ...prices.map(drawPriceRow),
    drawText(22, 590, 'Total', 22, BOLD),
    drawText(368, 590, '1 602 zł', 22, { weight: 700, anchor: 'end' }),
    drawButton(20, 654, 350, 'Pay', BRAND_COLOR),
    isFixed ? '' : cookieBar,
  ]);
}

export function drawTrailListScreen(radius) {
  return drawScreen(
    [
      drawText(20, 92, 'Trails near you', 28, BOLD),
      drawPhotoCard(116, 'summer', 'Five Lakes loop', '14.2 km · 5 h 10 min · moderate'),
      drawPhotoCard(332, 'dusk', 'Sunset ridge', '6.8 km · 2 h 30 min · easy'),
      drawPhotoCard(548, 'winter', 'Frozen falls', '9.5 km · 4 h · crampons needed'),
    ],
    radius,
  );
}

export function drawMapScreen(radius) {
  const contours = range(1, 9).map((level) =>
    drawGroup(`translate(270 170) scale(${level * 0.55})`, [
      drawLine('M-60 0C-70-50 10-66 44-36S76 40 20 52-52 44-60 0', '#B5CBA2', 3 / level),
    ]),
  );
  return drawScreen(
    [
      drawRect(0, 0, 390, 780, '#DFEBCF'),
      ...contours,
      drawPath('M30 150C60 100 140 120 130 180S80 260 44 230 10 180 30 150Z', '#9CCBEA'),
      drawLine('M80 520C60 420 210 440 170 340S300 280 270 170', BRAND_COLOR, 7),
      drawCircle(270, 170, 15, BRAND_COLOR) + drawCircle(270, 170, 6, 'white'),
      drawText(270, 140, 'Summit, 1 894 m', 15, { weight: 700, anchor: 'middle' }),
      drawCircle(170, 340, 30, '#2F7BF033') +
        drawCircle(170, 340, 13, 'white') +
        drawCircle(170, 340, 9, '#2F7BF0'),
      drawRect(0, 590, 390, 220, 'white', 26),
      drawText(22, 638, 'Five Lakes loop', 22, BOLD),
      drawText(22, 666, '6.1 km to go · 420 m up', 15, MUTED),
      drawButton(20, 696, 350, 'Save for offline use', BRAND_COLOR),
    ],
    radius,
  );
}

export function drawStampScreen(radius) {
  const stamps = range(8).map((index) =>
    drawGroup(`translate(${75 + (index % 4) * 80} ${210 + Math.floor(index / 4) * 78})`, [
      drawCircle(0, 0, 30, index < 5 ? '#FFD37A' : '#FFFFFF22'),
      drawPath('M-18 12-4-14 4 0 9-7 19 12Z', index < 5 ? INK : '#FFFFFF33'),
    ]),
  );
  return drawScreen(
    [
      drawText(20, 92, 'Summit stamps', 28, BOLD),
      drawRect(20, 116, 350, 226, '#23264D', 20),
      drawText(44, 156, '5 of 8 collected', 18, { fill: 'white', weight: 700 }),
      ...stamps,
      drawText(22, 388, 'Three more for a free coffee', 20, BOLD),
      drawText(22, 414, 'Show this card at the Ziarno bar in the lodge.', 15, MUTED),
      drawButton(20, 696, 350, 'Scan a stamp', BRAND_COLOR),
    ],
    radius,
  );
}
