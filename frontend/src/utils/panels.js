import { sumBy } from 'es-toolkit';

export function countUnreadInOtherPanels({ panel, panels }) {
  const otherPanels = panels.filter(({ id }) => id !== panel.id);
  return sumBy(otherPanels, ({ unreadCount }) => unreadCount);
}
