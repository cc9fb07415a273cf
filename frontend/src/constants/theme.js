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
  backdrop: 'rgba(0, 0, 0, 0.66)',
  photoBackdrop: '#000000',
};

export const theme = {
  colors,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { sm: 12, md: 16, lg: 20, pill: 999 },
  sizes: { touchTarget: 44, control: 52 },
};
