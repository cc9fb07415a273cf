import * as WebBrowser from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { theme } from '../../constants/theme';

const BROWSER_OPTIONS = { toolbarColor: theme.colors.background, controlsColor: theme.colors.accent };

export const systemActions = {
  openSettings: () => Linking.openSettings(),
  shareText: (text) => Share.share({ message: text }),
  openLink: (url) => WebBrowser.openBrowserAsync(url, BROWSER_OPTIONS),
  /** Lets an installed app that claims the URL, such as a video call app, open it. */
  openExternalLink: (url) => Linking.openURL(url),
  /** Calls `listener(url)` for each URL that opens the app, also the one that started it. */
  onUrlOpen(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
