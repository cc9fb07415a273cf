import { range } from 'es-toolkit';

import { drawCanvas, drawCircle, drawGradient, drawGroup, drawPath, drawRect } from './shapes.js';

const PALETTES = {
  dusk: {
    sky: ['#3B3F8F', '#FFB27A'],
    sun: '#FFE7B8',
    peaks: '#7B5E9E',
    snow: '#F6D5D8',
    hills: '#4A4580',
    ground: '#23264D',
    trees: '#171A38',
  },
  winter: {
    sky: ['#3F7FC4', '#DCEEFB'],
    sun: '#FFFFFF',
    peaks: '#7FA3CC',
    snow: '#FFFFFF',
    hills: '#BCD4EC',
    ground: '#F1F7FD',
    trees: '#21466B',
  },
  summer: {
    sky: ['#3FA9D6', '#FBF0C4'],
    sun: '#FFF6C9',
    peaks: '#6F9FAF',
    snow: '#EEF7F4',
    hills: '#4E9471',
    ground: '#8DBB5A',
    trees: '#1D5A47',
  },
};

const PEAKS =
  'M0 400 150 300 260 350 420 230 540 330 690 250 860 110 1010 270 1130 190 1290 330 1440 260V600H0Z';
const SNOW_CAPS =
  'M860 110 942 197 896 184 868 222 836 180 768 186Z M1130 190 1188 241 1148 234 1122 258 1108 232 1066 233Z ' +
  'M420 230 470 272 434 266 414 288 398 266 364 272Z';
const PEAK_SHADOWS =
  'M860 110 1010 270 1120 470H900L846 300 880 220Z M1130 190 1290 330 1380 470H1190L1122 280Z M420 230 540 330 620 470H450L410 320Z';
const HILLS = 'M0 440Q220 360 460 430T940 410 1440 400V600H0Z';
const GROUND = 'M0 520Q360 470 720 500T1440 470V600H0Z';

function drawTree(index, color) {
  const x = index < 9 ? index * 44 : 740 + index * 44;
  const scale = 0.7 + ((index * 7) % 5) / 7;
  const outline = 'M0-110 20-66H11L32-28H19L40 6H5V22H-5V6H-40L-19-28H-32L-11-66H-20Z';
  return drawGroup(`translate(${x} ${515 + (index % 3) * 22}) scale(${scale})`, [drawPath(outline, color)]);
}

function drawLodge() {
  return drawGroup('translate(960 512)', [
    drawRect(34, -140, 18, 60, '#2A1C1A'),
    drawPath('M0-170 104 0H-104Z', '#2A1C1A'),
    drawPath('M0-142 86 0H-86Z', '#9A5734'),
    drawPath(
      'M-3-108V-62H-31Z M3-108V-62H31Z M-50-44H-20V-16H-50Z M20-44H50V-16H20Z M-12-44H12V0H-12Z',
      '#FFD37A',
    ),
  ]);
}

/** Draws the lodge under its mountains, 1440 x 600. */
export function drawLandscape(paletteName) {
  const { sky, sun, peaks, snow, hills, ground, trees } = PALETTES[paletteName];
  return drawCanvas(1440, 600, [
    drawGradient(1440, 420, sky),
    drawCircle(1030, 190, 110, `${sun}33`),
    drawCircle(1030, 190, 64, sun),
    drawPath(PEAKS, peaks),
    drawPath(SNOW_CAPS, snow),
    drawPath(PEAK_SHADOWS, '#14204A26'),
    drawPath(HILLS, hills),
    drawPath(GROUND, ground),
    drawLodge(),
    ...range(17).map((index) => drawTree(index, trees)),
  ]);
}
