import { LANGUAGES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import {
  languageChosen,
  selectLanguage,
  selectLanguagePreference,
} from '../../store/settings/preferences.slice';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';

// Not translated, so that a user can find their language whichever one is active.
const LANGUAGE_NAMES = { en: 'English', pl: 'Polski', ru: 'Русский' };

export default function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const preference = useSelector(selectLanguagePreference);
  const sheet = useOverlay();
  const options = [
    { value: null, label: t('settings.language.followDevice') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <>
      <ListRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={sheet.showOverlay}
      />
      <OptionSheet
        title={t('settings.language.title')}
        options={options}
        value={preference}
        onChange={(value) => dispatch(languageChosen(value))}
        {...sheet.props}
      />
    </>
  );
}
