import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../hooks/projects/useProject';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** Offers the project's last call link while the form has none. */
export default function LastCallLinkRow({ form }) {
  const { t } = useTranslation();
  const [projectId, callUrl] = useWatch({ control: form.control, name: ['projectId', 'callUrl'] });
  const lastCallUrl = useProject(projectId).data?.lastCallUrl;
  if (callUrl || !lastCallUrl) return null;

  return (
    <ListGroup>
      <ListRow
        icon="link-outline"
        color="accent"
        label={t('meetings.useLastCallLink')}
        description={lastCallUrl.replace(/^https?:\/\//, '')}
        descriptionLineCount={1}
        hasChevron={false}
        onPress={() => form.setValue('callUrl', lastCallUrl, { shouldDirty: true, shouldValidate: true })}
      />
    </ListGroup>
  );
}
