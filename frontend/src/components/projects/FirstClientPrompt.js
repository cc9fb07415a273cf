import { canManagePanel } from '@kwitek/common';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useIsClientPending } from '../../hooks/projects/useIsClientPending';
import { useMembership } from '../../hooks/useMembership';
import ListGroup from '../ui/ListGroup';
import ProjectInviteRows from './ProjectInviteRows';

/**
 * Prompts an admin to invite a client to an empty project. The prompt also disappears with the first ticket,
 * because an internal project never gets a client. An invite stays listed until a client has joined.
 */
export default function FirstClientPrompt({ project }) {
  const membership = useMembership();
  const isClientPending = useIsClientPending(project);
  const isEmpty = project.clientIds.length === 0 && project.openCount + project.doneCount === 0;

  if (!(isEmpty || isClientPending) || project.archived || !canManagePanel(membership)) return null;

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.prompt}>
      <ListGroup>
        <ProjectInviteRows projectId={project.id} hasAction={isEmpty} />
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    marginHorizontal: theme.spacing.lg,
    marginTop: theme.spacing.md,
    marginBottom: theme.spacing.xs,
  },
});
