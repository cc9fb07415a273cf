import { isValidOccurrenceCount, MAX_OCCURRENCE_COUNT, MIN_OCCURRENCE_COUNT } from '@kwitek/common';
import { clamp } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { theme } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

export default function OccurrenceCountRow({ control }) {
  const { t } = useTranslation();
  const label = t('meetings.fields.occurrenceCount');

  function validateCount(text, { frequency }) {
    if (!frequency || isValidOccurrenceCount(Number(text))) return true;
    return t('meetings.occurrenceCount.outOfRange', {
      minimum: MIN_OCCURRENCE_COUNT,
      maximum: MAX_OCCURRENCE_COUNT,
    });
  }

  const {
    field: { ref, value, onChange },
  } = useController({ control, name: 'occurrenceCount', rules: { validate: validateCount } });

  function stepCount(step) {
    onChange(String(clamp((parseInt(value, 10) || 0) + step, MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT)));
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        iconSize={18}
        label={t('meetings.occurrenceCount.decrease')}
        onPress={() => stepCount(-1)}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(MAX_OCCURRENCE_COUNT).length}
        selectTextOnFocus
        keyboardAppearance="dark"
        cursorColor={theme.colors.accent}
        maxFontSizeMultiplier={theme.compactFontScale}
        style={styles.input}
      />
      <IconButton
        icon="add"
        iconSize={18}
        label={t('meetings.occurrenceCount.increase')}
        onPress={() => stepCount(1)}
      />
    </View>
  );

  return <ListRow label={label} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceRaised,
  },
  input: {
    width: theme.sizes.touchTarget,
    padding: 0,
    fontSize: theme.textStyles.body.fontSize,
    color: theme.colors.text,
    textAlign: 'center',
  },
});
