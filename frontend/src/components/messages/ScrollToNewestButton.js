import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPageItems } from '../../api/lists';
import { theme } from '../../constants/theme';
import { useMembership } from '../../hooks/useMembership';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

/** An open thread shows no notification banner, so this button indicates new messages out of view. */
export default function ScrollToNewestButton({ query, onPress }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const messages = getPageItems(query.currentData);
  // The newest `createdAt` at the first render with a loaded thread; the button can mount before that.
  const [initialCreatedAt, setInitialCreatedAt] = useState(null);
  if (initialCreatedAt === null && query.currentData) setInitialCreatedAt(messages[0]?.createdAt ?? '');
  const hasNewMessage =
    initialCreatedAt !== null &&
    messages.some(({ authorId, createdAt }) => authorId !== userId && createdAt > initialCreatedAt);

  if (hasNewMessage) {
    return (
      <Button
        icon="arrow-down"
        label={t('messages.newMessages')}
        isCompact
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  return (
    <IconButton
      icon="chevron-down"
      label={t('messages.scrollToNewest')}
      variant="filled"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: theme.spacing.md,
    bottom: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    boxShadow: theme.shadow,
  },
});
