import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useGetAccountQuery } from '../../api/account.api';
import CreatePanelRow from '../../components/settings/CreatePanelRow';
import LeavePanelRow from '../../components/settings/LeavePanelRow';
import UnreadChip from '../../components/settings/UnreadChip';
import Avatar from '../../components/ui/Avatar';
import FormScreen from '../../components/ui/FormScreen';
import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SelectionMark from '../../components/ui/SelectionMark';
import { theme } from '../../constants/theme';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useAccount } from '../../hooks/useAccount';
import { runAction } from '../../utils/runAction';

export default function PanelsScreen({ navigation }) {
  const { t } = useTranslation();
  const { panel: currentPanel, panels } = useAccount();
  const ownedPanel = panels.find(({ isOwner }) => isOwner);
  const { switchPanel } = useSessionActions();
  const [pendingPanelId, setPendingPanelId] = useState(null);
  // The socket sends no event when another panel is renamed, so the list is refetched on mount.
  useGetAccountQuery();

  async function openPanel(panel) {
    if (panel.id === currentPanel.id) return;

    setPendingPanelId(panel.id);
    const isSwitched = await runAction(() => switchPanel(panel.id), {
      successText: t('settings.panels.switched', { panel: panel.name }),
    });
    if (!isSwitched) setPendingPanelId(null);
  }

  function renderStatus({ id, unreadCount }) {
    if (id === currentPanel.id) return <SelectionMark isSelected />;
    if (id === pendingPanelId) return <ActivityIndicator color={theme.colors.accent} />;
    return <UnreadChip unreadCount={unreadCount} />;
  }

  function renderPanel(panel) {
    return (
      <ListRow
        key={panel.id}
        role="radio"
        aria-checked={panel.id === currentPanel.id}
        leading={<Avatar person={panel} size={40} style={styles.logo} />}
        label={panel.name}
        labelLineCount={2}
        description={panel.isOwner ? t('members.owner') : t(`members.roles.${panel.role}`)}
        trailing={renderStatus(panel)}
        hasChevron={false}
        isDisabled={pendingPanelId !== null}
        onPress={() => openPanel(panel)}
      />
    );
  }

  return (
    <FormScreen header={<ScreenHeader title={t('settings.panels.title')} />}>
      <ListGroup hint={t('settings.panels.hint')}>{panels.map(renderPanel)}</ListGroup>
      <ListGroup>
        <ListRow
          icon="key-outline"
          iconColor="accent"
          label={t('auth.noPanel.enterCode')}
          onPress={() => navigation.navigate('JoinPanel')}
        />
        {!ownedPanel && <CreatePanelRow />}
      </ListGroup>
      {ownedPanel?.id !== currentPanel.id && (
        <ListGroup>
          <LeavePanelRow />
        </ListGroup>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: theme.radii.sm },
});
