// The completion sheet, as a phone draws it.
import { fireEvent, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createFakeDevice } from '../../../../jest/fakeDevice';
import { changes, renderApp, settle } from '../../../../jest/renderApp';
import { driver, task } from '../../../../jest/sampleDay';

async function press(text) {
  fireEvent.press(screen.getByText(text));
  for (let round = 0; round < 3; round += 1) await settle();
}

it('leads through a scan, the items and the money, with no connection', async () => {
  const device = createFakeDevice();
  device.Scanner = function Scanner({ onScan }) {
    return <Pressable testID="camera" onPress={() => onScan('CH-1')} />;
  };
  const stop = {
    ...task,
    state: 'arrived',
    signatureRequired: false,
    scanRequired: true,
    amountDue: 2400,
    items: [{ id: 'chairs', name: 'Chair', quantity: 4, barcode: 'CH-1' }],
  };
  const answers = { '/changes': { ...changes, tasks: [stop] } };
  await renderApp(`/stops/${task.id}`, { member: driver, device, answers });

  await press('Complete');
  fireEvent.press(screen.getByTestId('camera'));
  for (const button of ['Next', 'Confirm all', 'Complete with £24.00'])
    await press(button);
  expect(screen.getByText('£24.00 · Cash')).toBeOnTheScreen();
  expect(screen.getByText(/^Completed at/)).toBeOnTheScreen();
});
