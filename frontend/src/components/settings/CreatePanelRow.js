import { TEXT_RULES } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnconfirmedError } from '../../api/apiError';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useOverlay } from '../../hooks/useOverlay';
import ListRow from '../ui/ListRow';
import NameSheet from '../ui/NameSheet';

export default function CreatePanelRow() {
  const { t } = useTranslation();
  const { createPanel } = useSessionActions();
  const sheet = useOverlay();
  const [hasUnconfirmedAttempt, setHasUnconfirmedAttempt] = useState(false);

  async function savePanel(fields) {
    try {
      await createPanel(fields, { hasUnconfirmedAttempt });
    } catch (error) {
      if (isUnconfirmedError(error)) setHasUnconfirmedAttempt(true);
      throw error;
    }
  }

  return (
    <>
      <ListRow
        icon="add-circle-outline"
        iconColor="accent"
        label={t('auth.noPanel.createPanel')}
        description={t('settings.panels.createHint')}
        onPress={sheet.showOverlay}
      />
      <NameSheet
        title={t('auth.noPanel.createPanel')}
        label={t('settings.panelName.label')}
        hint={t('settings.panelName.hint')}
        textRule={TEXT_RULES.panelName}
        onSave={savePanel}
        {...sheet.props}
      />
    </>
  );
}
