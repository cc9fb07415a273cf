import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

export default function ErrorText({ text, style }) {
  useAnnouncement(text);

  return (
    <AppText role="alert" variant="secondary" color="danger" style={style}>
      {text}
    </AppText>
  );
}
