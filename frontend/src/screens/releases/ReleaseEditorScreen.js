import { useTranslation } from 'react-i18next';
import { findPageItem } from '../../api/lists';
import { useListReleasesInfiniteQuery } from '../../api/release.api';
import EditorScreen from '../../components/forms/EditorScreen';
import ReleaseForm from '../../components/releases/ReleaseForm';

export default function ReleaseEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, releaseId } = route.params;
  // The editor opens from this list, so the form starts from the record that the user has just seen.
  const releasesQuery = useListReleasesInfiniteQuery(projectId, { skip: !releaseId });

  if (!releaseId) return <ReleaseForm projectId={projectId} />;

  return (
    <EditorScreen
      query={releasesQuery}
      findRecord={(data) => findPageItem(data, releaseId)}
      title={t('releases.edit')}
      notFoundTitle={t('releases.notFound')}
    >
      {(release) => <ReleaseForm projectId={projectId} release={release} />}
    </EditorScreen>
  );
}
