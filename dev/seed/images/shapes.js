export const INK = '#1C2430';
export const MUTED_INK = '#6B7480';
export const PAPER = '#FAF7F2';

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawLine(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawText(x, y, text, size, { fill = INK, weight = 400, anchor = 'start' } = {}) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" text-anchor="${anchor}"
    fill="${fill}" font-family="Roboto, Helvetica, Arial, sans-serif">${text}</text>`;
}

export function drawButton(x, y, width, label, fill) {
  const labelStyle = { fill: 'white', weight: 700, anchor: 'middle' };
  return drawRect(x, y, width, 48, fill, 24) + drawText(x + width / 2, y + 30, label, 17, labelStyle);
}

export function drawGroup(transform, parts) {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

/** Returns an SVG element that clips `parts` to its size, so it can be nested in another drawing. */
export function drawCanvas(width, height, parts, radius = 0) {
  const clipId = `clip-${width}-${height}-${radius}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <clipPath id="${clipId}">${drawRect(0, 0, width, height, 'black', radius)}</clipPath>
    <g clip-path="url(#${clipId})">${parts.join('')}</g>
  </svg>`;
}

export function drawGradient(width, height, [topColor, bottomColor]) {
  const gradientId = `gradient-${topColor.slice(1)}-${bottomColor.slice(1)}`;
  return `<linearGradient id="${gradientId}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>${drawRect(0, 0, width, height, `url(#${gradientId})`)}`;
}
