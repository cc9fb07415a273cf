import { canManagePanel } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useProjectRestore } from '../../hooks/projects/useProjectRestore';
import { useMembership } from '../../hooks/useMembership';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

export default function ArchivedBanner({ projectId, style }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { restoreProject, isRestoring } = useProjectRestore(projectId);

  return (
    <Banner icon="archive-outline" color="textMuted" text={t('projects.archivedBanner')} style={style}>
      {canManagePanel(membership) && (
        <Button
          label={t('projects.restore.shortAction')}
          variant="link"
          isCompact
          isLoading={isRestoring}
          onPress={restoreProject}
        />
      )}
    </Banner>
  );
}
