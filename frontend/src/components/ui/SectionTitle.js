import AppText from './AppText';

export default function SectionTitle({ style, children }) {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={style}>
      {children}
    </AppText>
  );
}
