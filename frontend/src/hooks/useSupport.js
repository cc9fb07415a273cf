import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { showErrorToast, showFailureToast } from '../utils/toast';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

// Mail apps limit the length of a `mailto:` URL.
const MAX_QUOTE_LENGTH = 300;

/** Opens the privacy policy and prefilled mails to support, at the addresses that the build sets. */
export function useSupport() {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const account = useAccount();
  const { version, extra } = Constants.expoConfig;

  function composeMail(subject, lines) {
    const signature = [
      `Kwitek ${version}, ${Platform.OS}`,
      `${account.user.email}, panel ${account.panel.id}`,
    ];
    const body = [...lines, ...signature].join('\n').replace(/\r?\n/g, '\r\n');
    return systemActions
      .openExternalLink(
        `mailto:${extra.supportEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
      )
      .catch(() => showFailureToast(t('settings.support.noMailApp', { email: extra.supportEmail })));
  }

  function reportMessage({ id, text }, threadType) {
    // Cuts by code point, because `encodeURIComponent` throws on half of a surrogate pair.
    const quote = [...(text ?? '')].slice(0, MAX_QUOTE_LENGTH).join('');
    return composeMail(t('settings.support.reportSubject'), [
      t('settings.support.reportPrompt'),
      '',
      '',
      `> ${quote}`,
      '',
      `${threadType} ${id}`,
    ]);
  }

  return {
    openPrivacyPolicy: () => systemActions.openLink(extra.privacyPolicyUrl).catch(showErrorToast),
    contactSupport: () => composeMail(t('settings.support.contactSubject'), ['', '']),
    reportMessage,
  };
}
