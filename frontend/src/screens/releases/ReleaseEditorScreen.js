import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../api/lists';
import { useListReleasesInfiniteQuery } from '../../api/release.api';
import ReleaseForm from '../../components/releases/ReleaseForm';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function ReleaseEditorScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, releaseId } = route.params;
  // The editor opens from this list, so the form starts from the record that the user has just seen.
  const releasesQuery = useListReleasesInfiniteQuery(projectId, { skip: !releaseId });
  const release = getPageItems(releasesQuery.currentData).find(({ id }) => id === releaseId);

  if (!releaseId || release) return <ReleaseForm projectId={projectId} release={release} />;

  return (
    <Screen header={<ScreenHeader title={t('releases.edit')} hasCloseButton />}>
      <QueryState query={releasesQuery}>{() => <NotFoundState title={t('releases.notFound')} />}</QueryState>
    </Screen>
  );
}
