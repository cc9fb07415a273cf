import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';

const AVATAR_SIZE = 32;

/** Picks which of the project's `clients` a ticket is filed for. */
export default function RequesterField({ control, clients }) {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const { field, fieldState } = useController({ control, name: 'requesterId' });
  const label = t('forms.fields.requesterId');

  // A draft can name the last client after their removal, and the user must be able to clear that.
  if (clients.length === 0 && !field.value) return null;

  const options = [
    {
      value: null,
      label: t('common.none'),
      leading: <IconCircle icon="person-outline" color="textMuted" size={AVATAR_SIZE} />,
    },
    ...clients.map((client) => ({
      value: client.id,
      label: client.name,
      labelLineCount: 2,
      leading: <Avatar person={client} size={AVATAR_SIZE} />,
    })),
  ];
  const value = field.value ?? null;

  return (
    <ListGroup error={fieldState.error?.message}>
      <ListRow
        icon="person-circle-outline"
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={sheet.showOverlay}
      />
      <OptionSheet title={label} options={options} value={value} onChange={field.onChange} {...sheet.props} />
    </ListGroup>
  );
}
