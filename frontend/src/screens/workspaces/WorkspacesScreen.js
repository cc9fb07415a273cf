import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import FloatingButton from '../../components/ui/FloatingButton';
import HeaderButton from '../../components/ui/HeaderButton';
import IconButton from '../../components/ui/IconButton';
import ListGroup from '../../components/ui/ListGroup';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import NewWorkspaceSheet from '../../components/workspaces/NewWorkspaceSheet';
import WorkspaceOrderRow from '../../components/workspaces/WorkspaceOrderRow';
import WorkspaceRow from '../../components/workspaces/WorkspaceRow';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export default function WorkspacesScreen() {
  const { t } = useTranslation();
  const query = useListWorkspacesQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const [isReordering, setIsReordering] = useState(false);
  const creationSheet = useOverlay();

  const reorderButton = isReordering ? (
    <HeaderButton label={t('common.done')} onPress={() => setIsReordering(false)} />
  ) : (
    <IconButton icon="swap-vertical" label={t('workspaces.reorder')} onPress={() => setIsReordering(true)} />
  );

  function renderRow(workspace, index, workspaces) {
    const { id } = workspace;
    if (isReordering) {
      return (
        <WorkspaceOrderRow key={id} workspace={workspace} index={index} workspaceCount={workspaces.length} />
      );
    }
    return <WorkspaceRow key={id} workspace={workspace} isOnlyWorkspace={workspaces.length === 1} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('workspaces.title')} action={query.data?.length > 1 && reorderButton} />}
    >
      <QueryState query={query}>
        {(workspaces) => (
          <>
            <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
              <ListGroup hint={t('workspaces.hint')}>{workspaces.map(renderRow)}</ListGroup>
            </ScrollView>
            <FloatingButton label={t('workspaces.newWorkspace')} onPress={creationSheet.showOverlay} />
          </>
        )}
      </QueryState>
      {creationSheet.props.isVisible && <NewWorkspaceSheet onClose={creationSheet.props.onClose} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.sizes.floatingButtonInset,
  },
});
