import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import LinkedText from '../messages/LinkedText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function SummarySection({ meeting: { id, summary, summaryAuthor }, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const openEditor = () => navigation.navigate('SummaryEditor', { meetingId: id });

  if (!summary) {
    return (
      isEditable && <Button icon="create-outline" label={t('meetings.summary.write')} onPress={openEditor} />
    );
  }

  return (
    <ListGroup title={t('meetings.summary.title')}>
      <LinkedText text={summary} style={styles.text} />
      <ListRow
        leading={<Avatar person={summaryAuthor} size={24} />}
        label={getPersonName(summaryAuthor)}
        color="textMuted"
        trailing={
          isEditable && (
            <IconButton icon="create-outline" label={t('meetings.summary.edit')} onPress={openEditor} />
          )
        }
        style={styles.authorRow}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  text: { padding: theme.spacing.lg },
  authorRow: { paddingRight: theme.spacing.xs },
});
