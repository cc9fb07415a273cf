import Ionicons from '@expo/vector-icons/Ionicons';
import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import NotificationIcon from '../../src/components/notifications/NotificationIcon';
import Icon from '../../src/components/ui/Icon';
import { buildNotification } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

jest.mock('../../src/components/ui/Icon', () => jest.fn(() => null));

test.each(Object.entries(NOTIFICATION_TEMPLATES))('has a glyph for %s', async (template, { type }) => {
  await renderScreen(() => <NotificationIcon notification={buildNotification({ template, type })} />);

  const [{ name }] = Icon.mock.lastCall;
  expect(Object.keys(Ionicons.glyphMap)).toContain(name);
});
