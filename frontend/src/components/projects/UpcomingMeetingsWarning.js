import { useTranslation } from 'react-i18next';
import { useGetProjectQuery } from '../../api/project.api';
import IconText from '../ui/IconText';

/** Reads the project itself, because a listed one has no count. An archived one's meetings are cancelled already. */
export default function UpcomingMeetingsWarning({ projectId }) {
  const { t } = useTranslation();
  const { data: project } = useGetProjectQuery(projectId);
  if (!project?.upcomingMeetingCount || project.archived) return null;

  return (
    <IconText icon="calendar-clear-outline" color="warning">
      {t('projects.upcomingMeetings', { count: project.upcomingMeetingCount })}
    </IconText>
  );
}
