import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { copyText } from '../../utils/clipboard';
import AppText from '../ui/AppText';
import AuthorizedImage from '../ui/AuthorizedImage';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import { useFieldPreview } from './useFieldPreview';

/** A radio button that shows the field `name` of `fields`. A typed text can be copied, to merge it by hand. */
export default function VersionCard({ title, name, fields, isSelected, onPress }) {
  const { t } = useTranslation();
  const { text, imageUrl, isTyped } = useFieldPreview(name, fields);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <View>
      <Card
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={styles.header}>
          <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} size={20} color={color} />
          <AppText variant="captionStrong" color={color} style={styles.title}>
            {title}
          </AppText>
        </View>
        {imageUrl ? (
          <AuthorizedImage url={imageUrl} variant="thumbnail" style={styles.image} />
        ) : (
          <AppText>{text}</AppText>
        )}
      </Card>
      {isTyped && (
        <IconButton
          icon="copy-outline"
          iconSize={18}
          color="textMuted"
          label={`${t('common.copy')}: ${title}`}
          onPress={() => copyText(text)}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: theme.colors.surfaceRaised },
  selectedCard: { borderColor: theme.colors.accent },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingRight: theme.sizes.touchTarget,
  },
  title: { flexShrink: 1 },
  image: { height: 96, borderRadius: theme.radii.sm },
  copyButton: { position: 'absolute', top: 0, right: 0 },
});
