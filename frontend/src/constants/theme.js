const colors = {
  background: '#0B100E',
  surface: '#141B18',
  surfaceRaised: '#1D2622',
  border: '#28332E',
  text: '#EEF3EF',
  textMuted: '#9AA9A1',
  accent: '#FFC13B',
  onAccent: '#14110A',
  accentSurface: '#3A3117',
  info: '#6CB6FF',
  violet: '#B9A0FF',
  warning: '#FF9F5A',
  success: '#5FD48F',
  danger: '#FF7A70',
  cyan: '#55DDE0',
  lime: '#C4E45F',
  orchid: '#F29CEB',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  photoBackdrop: '#000000',
};

const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const theme = {
  colors,
  textStyles,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { sm: 12, md: 16, lg: 20, pill: 999 },
  sizes: { touchTarget: 44, control: 52, floatingButtonInset: 88 },
  opacities: { pressed: 0.7, disabled: 0.45 },
  // Upper bound of the system font scale for text in controls that cannot wrap.
  compactFontScale: 1.3,
  shadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  // `danger` is left out, because a name in that colour reads as an error.
  avatarColors: ['info', 'lime', 'orchid', 'violet', 'success', 'accent', 'cyan', 'warning'],
  coverGradients: [
    ['#1F6F5C', '#E3B341'],
    ['#35358C', '#C96B9C'],
    ['#7A3324', '#E58E4E'],
    ['#16456E', '#4FC0C9'],
    ['#4B2A78', '#6C8CF5'],
    ['#22503A', '#8CC269'],
    ['#6E2144', '#F08A6C'],
    ['#27364F', '#9AA6D6'],
  ],
};

/** Returns the theme colour `colorName` at `opacity`, as the background of content in that colour. */
export function getTint(colorName, opacity = 0.14) {
  const alpha = Math.round(opacity * 255);
  return `${colors[colorName]}${alpha.toString(16).padStart(2, '0')}`;
}
