import { screen } from '@testing-library/react-native';
import { showErrorToast } from '../../src/utils/toast';
import { advanceTime, runAndSettle } from '../helpers/deviceEvents';
import { renderComponent } from '../helpers/renderScreen';

async function renderErrorToast(error) {
  await renderComponent(null);
  await runAndSettle(() => showErrorToast(error));
}

test('hides a short toast within 5 seconds', async () => {
  await renderErrorToast({ code: 'not_allowed' });
  expect(screen.getByRole('alert')).toHaveTextContent(/Not allowed/);

  await advanceTime(5000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('still shows a toast of two sentences after 7 seconds', async () => {
  await renderErrorToast({ code: 'staff_limit_reached', limit: 10 });

  await advanceTime(7000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Your plan allows 10 team members/);
});
