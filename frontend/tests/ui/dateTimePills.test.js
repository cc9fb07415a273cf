import { createFakeServices } from '../../../dev/fakes/fakeServices';
import Button from '../../src/components/ui/Button';
import DateTimePills from '../../src/components/ui/DateTimePills';
import { pressButton } from '../helpers/interactions';
import { renderComponent } from '../helpers/renderScreen';

const INITIAL_DATE = new Date(2027, 0, 12, 10);
const PICKED_DATE = new Date(2027, 0, 15, 10);

const inlinePicker = {
  presentation: 'inline',
  InlinePicker: ({ onChange }) => <Button label="15" onPress={() => onChange(PICKED_DATE)} />,
};

async function openDatePicker(dateTimePicker) {
  const onChange = jest.fn();
  const services = { ...createFakeServices(), dateTimePicker };
  await renderComponent(<DateTimePills label="Starts" value={INITIAL_DATE} onChange={onChange} />, {
    services,
  });
  await pressButton('Starts, date: Tue 12 Jan');
  return onChange;
}

test('applies the date from the system dialog', async () => {
  const onChange = await openDatePicker({ presentation: 'dialog', openDialog: async () => PICKED_DATE });

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test('ignores a dismissed system dialog', async () => {
  const onChange = await openDatePicker({ presentation: 'dialog', openDialog: async () => null });

  expect(onChange).not.toHaveBeenCalled();
});

test('applies the date from the inline picker only on Done', async () => {
  const onChange = await openDatePicker(inlinePicker);

  await pressButton('15');
  expect(onChange).not.toHaveBeenCalled();

  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
