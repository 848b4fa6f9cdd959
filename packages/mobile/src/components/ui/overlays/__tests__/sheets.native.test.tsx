// A sheet and its question, in the order that a phone can close them.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import FormSheet from '../FormSheet';
import OverlayProvider from '../OverlayProvider';

it('on iOS a sheet closes only once its question has gone, or it would stay on screen dead', async () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(<FormSheet dirty title="Reason" onClose={onClose} />, {
    wrapper: OverlayProvider,
  });
  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByText('Discard'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText('Discard')).toBeNull();
  expect(onClose).toHaveBeenCalledTimes(1);
});
