import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('a double tap submits once', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  act(() => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
});

test('takes taps again once its work has finished', async () => {
  render(<Button label="Save" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(screen.getByRole('button')).toBeEnabled();
});
