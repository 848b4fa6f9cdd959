// The refusals that only a phone can make.
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../jest/fakeDevice';
import { renderApp, settle } from '../../../../jest/renderApp';
import { driver, task } from '../../../../jest/sampleDay';

it('check 9: with background location denied the banner appears, and steps still save', async () => {
  const device = createFakeDevice();
  device.location.checkPermission = async () => ({
    status: 'foreground-only',
    approximate: false,
  });
  device.location.openSettings = jest.fn(async () => undefined);
  await renderApp('/today', { member: driver, device });

  fireEvent.press(screen.getByText('Load/unload'));
  await screen.findByText('Loading');
  expect(await device.storage.keys('outbox/')).toHaveLength(1);
  fireEvent.press(screen.getByText('Background location is denied'));
  fireEvent.press(screen.getByText('Open system settings'));
  expect(device.location.openSettings).toHaveBeenCalled();
});

it.each([
  ['foreground-only', ['location', 'notices', 'background']],
  ['denied', ['location', 'notices']],
])(
  'when location is %s, the first shift asks for %j',
  async (status, expected) => {
    const device = createFakeDevice();
    const asked: string[] = [];
    const answer = (question, reply) => async () => {
      asked.push(question);
      return reply;
    };
    device.location.requestForeground = answer('location', { status });
    device.notices.requestPermission = answer('notices', true);
    device.location.requestBackground = answer('background', { status });
    const member = { ...driver, onShift: false };
    await renderApp('/today', {
      member,
      device,
      answers: { '/changes': null },
    });

    fireEvent.press(screen.getByText('Off shift'));
    fireEvent.press(await screen.findByText('Start shift'));
    await settle();
    expect(asked).toEqual(expected);
  }
);

it('a denied camera is explained, and adds no photo', async () => {
  const device = createFakeDevice();
  device.pickers.camera = async () => ({
    status: 'denied',
    message: 'Allow the camera in Settings.',
  });
  await renderApp(`/stops/${task.id}`, { member: driver, device });

  fireEvent.press(screen.getByText('Choose photos'));
  fireEvent.press(screen.getByText('Take photo'));
  expect(
    await screen.findByText('Allow the camera in Settings.')
  ).toBeOnTheScreen();
  expect(await device.storage.keys('outbox/')).toEqual([]);
});
