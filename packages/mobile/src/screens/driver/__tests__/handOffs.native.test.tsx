// What the driver's screens hand to the phone's other apps and to a push service.
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { createFakeDevice } from '../../../../jest/fakeDevice';
import { renderApp } from '../../../../jest/renderApp';
import { driver, task } from '../../../../jest/sampleDay';

it('Navigate hands the stop to the maps app, and says so if there is none', async () => {
  const device = createFakeDevice();
  device.links.navigate = jest.fn(async () => false);
  await renderApp(`/stops/${task.id}`, { member: driver, device });

  fireEvent.press(screen.getByText('Navigate'));
  expect(device.links.navigate).toHaveBeenCalledWith({
    lat: task.lat,
    lng: task.lng,
  });
  expect(await screen.findByText(/^No maps app/)).toBeOnTheScreen();
});

it('tells the server the id that a push service gave this phone', async () => {
  const request = jest.spyOn(axios, 'request');
  const device = createFakeDevice();
  device.push = {
    register: async () => ({ deviceId: 'phone-7', unregister() {} }),
    onMessage: () => () => undefined,
  };
  await renderApp('/today', { member: driver, device });

  expect(request).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/\/me$/),
      data: { pushDeviceId: 'phone-7' },
    })
  );
});
