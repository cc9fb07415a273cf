import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { copyText } from '../../utils/clipboard';
import { splitLink } from '../../utils/releases/links';
import { showErrorToast } from '../../utils/toast';
import AttachmentRow from '../files/AttachmentRow';

// The end of a host name identifies the site, so a long one is truncated at its start.
const HOST_TEXT_PROPS = { numberOfLines: 1, ellipsizeMode: 'head' };

export default function LinkRow({ link }) {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const { host, path } = splitLink(link);

  return (
    <AttachmentRow
      role="link"
      icon="link-outline"
      name={host}
      nameProps={HOST_TEXT_PROPS}
      description={path || t('releases.link')}
      actionIcon="open-outline"
      onPress={() => systemActions.openLink(link).catch(showErrorToast)}
      onLongPress={() => copyText(link)}
    />
  );
}
