/** `initialUrl` is the link that has started the app. */
export function createFakeSystemActions({ initialUrl } = {}) {
  const urlListeners = new Set();

  async function openLink(url) {
    systemActions.openedLinks.push(url);
  }

  const systemActions = {
    async openSettings() {
      systemActions.openedSettingsCount += 1;
    },
    async shareText(text) {
      systemActions.sharedTexts.push(text);
    },
    openLink,
    openExternalLink: openLink,
    onUrlOpen(listener) {
      if (initialUrl) listener(initialUrl);
      urlListeners.add(listener);
      return () => urlListeners.delete(listener);
    },

    emitUrlOpen: (url) => urlListeners.forEach((listener) => listener(url)),
    openedSettingsCount: 0,
    sharedTexts: [],
    openedLinks: [],
  };
  return systemActions;
}
