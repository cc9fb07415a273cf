import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoveWorkspaceMutation } from '../../api/workspace.api';
import { theme } from '../../constants/theme';
import { runAction } from '../../utils/runAction';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

export default function WorkspaceOrderRow({ workspace, index, workspaceCount }) {
  const { t } = useTranslation();
  const [moveWorkspace] = useMoveWorkspaceMutation();
  const { id, name } = workspace;

  function moveToIndex(order) {
    runAction(() => moveWorkspace({ workspaceId: id, order }).unwrap(), { isOptimistic: true });
  }

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-up"
        variant="filled"
        label={t('workspaces.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="filled"
        label={t('workspaces.moveDown', { name })}
        isDisabled={index === workspaceCount - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </View>
  );

  return <ListRow icon="folder-outline" label={name} labelLineCount={1} trailing={buttons} />;
}

const styles = StyleSheet.create({
  // The vertical padding gives the row the height of a WorkspaceRow.
  buttons: {
    flexDirection: 'row',
    gap: theme.spacing.xs,
    marginRight: -theme.spacing.xs,
    paddingVertical: 11,
  },
});
