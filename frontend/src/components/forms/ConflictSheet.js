import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import VersionCard from './VersionCard';

const VERSION_NAMES = ['stored', 'own'];

/**
 * Shows both `versions` of each group of field names in `groups`, and passes the chosen values to `onSelect`.
 * No version is preselected, so that a second tap on Save cannot overwrite anything.
 */
export default function ConflictSheet({ groups, versions, onSelect, onClose }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({});

  function confirmChoices() {
    const chosenValues = {};
    for (const names of groups) {
      const versionName = choices[names[0]];
      Object.assign(chosenValues, pick(versions[versionName], names));
    }
    onSelect(chosenValues);
  }

  function renderGroup([name]) {
    const label = t(`forms.fields.${name}`);
    return (
      <View key={name} role="radiogroup" aria-label={label} style={styles.group}>
        <AppText variant="label">{label}</AppText>
        {VERSION_NAMES.map((versionName) => (
          <VersionCard
            key={versionName}
            title={t(`forms.conflict.${versionName}`)}
            name={name}
            fields={versions[versionName]}
            isSelected={choices[name] === versionName}
            onPress={() => setChoices({ ...choices, [name]: versionName })}
          />
        ))}
      </View>
    );
  }

  const isIncomplete = groups.some(([name]) => !choices[name]);
  const footer = (
    <>
      <Button label={t('forms.conflict.confirm')} isDisabled={isIncomplete} onPress={confirmChoices} />
      <Button label={t('common.discard.cancel')} variant="link" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet title={t('forms.conflict.title')} footer={footer} onClose={onClose}>
      <AppText variant="secondary" color="textMuted">
        {t('forms.conflict.message')}
      </AppText>
      {groups.map(renderGroup)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: theme.spacing.sm },
});
