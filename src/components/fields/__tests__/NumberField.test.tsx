import { fireEvent, render, screen } from '@testing-library/react-native';
import { Controller, useForm } from 'react-hook-form';

import { NumberField } from '../NumberField';

function ChannelForm() {
  const { control } = useForm({ defaultValues: { channel: 1 } });
  return (
    <Controller
      control={control}
      name="channel"
      render={({ field }) => <NumberField label="Channel" {...field} />}
    />
  );
}

test.each(['', '-', '1.', '12x', '007'])('keeps the typed text %p in a form', (text) => {
  render(<ChannelForm />);
  fireEvent.changeText(screen.getByLabelText('Channel'), '5');
  fireEvent.changeText(screen.getByLabelText('Channel'), text);
  expect(screen.getByLabelText('Channel')).toHaveDisplayValue(text);
});

test('shows a value that was set from outside', () => {
  render(<NumberField label="Channel" value={1} onChange={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Channel'), 'x');
  screen.rerender(<NumberField label="Channel" value={9} onChange={jest.fn()} />);
  expect(screen.getByLabelText('Channel')).toHaveDisplayValue('9');
});
