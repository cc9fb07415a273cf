import { setStringAsync } from 'expo-clipboard';
import i18n from '../locales';
import { showToast } from './toast';

export async function copyText(text) {
  await setStringAsync(text);
  showToast(i18n.t('common.copied'));
}
