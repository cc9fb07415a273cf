import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import PersonSheet from '../members/PersonSheet';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** Picks which of the project's `clients` a ticket is filed for. */
export default function RequesterField({ control, clients }) {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const { field, fieldState } = useController({ control, name: 'requesterId' });
  const label = t('forms.fields.requesterId');

  // A draft can name the last client after their removal, and the user must be able to clear that.
  if (clients.length === 0 && !field.value) return null;

  const noneOption = { value: null, label: t('common.none'), icon: 'person-outline' };
  const value = field.value ?? null;

  return (
    <ListGroup error={fieldState.error?.message}>
      <ListRow
        icon="person-circle-outline"
        label={label}
        value={value ? clients.find(({ id }) => id === value)?.name : noneOption.label}
        onPress={sheet.showOverlay}
      />
      <PersonSheet
        title={label}
        extraOptions={[noneOption]}
        people={clients}
        value={value}
        onChange={field.onChange}
        {...sheet.props}
      />
    </ListGroup>
  );
}
