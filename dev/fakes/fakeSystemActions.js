export function createFakeSystemActions() {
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

    openedSettingsCount: 0,
    sharedTexts: [],
    openedLinks: [],
  };
  return systemActions;
}
