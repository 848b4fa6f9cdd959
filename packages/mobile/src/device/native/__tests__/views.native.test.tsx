// The phone's own views, against their libraries' props and events.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { inLocale } from '@vanward/shared';
import { createRef, useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { OverlayProvider } from '../../../components/ui';
import GoogleMap from '../map/GoogleMap';
import SketchMap from '../map/SketchMap';
import CameraScanner from '../views/CameraScanner';
import CodeBoxes from '../views/CodeBoxes';
import { DateButton, TimeButton } from '../views/DateTimeButtons';
import PdfDocument from '../views/PdfDocument';
import SignatureWebView from '../views/SignatureWebView';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/App Data' } },
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
// The library's own JavaScript runs, down to its native view.
jest.mock('react-native-camera-kit', () =>
  jest.requireActual('react-native-camera-kit/src')
);
jest.mock(
  'react-native-camera-kit/src/specs/CameraNativeComponent',
  () => 'CKCamera'
);
jest.mock(
  'react-native-camera-kit/src/specs/NativeCameraKitModule',
  () => ({})
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-signature-canvas', () => 'Pad');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const propsOf = type => screen.UNSAFE_getByType(type).props;

it('takes a typed, pasted or cleared code', () => {
  const onChange = jest.fn();
  function CodeForm() {
    const [code, setCode] = useState('');
    onChange.mockImplementation(setCode);
    return (
      <CodeBoxes
        length={6}
        value={code}
        onChange={onChange}
        accessibilityLabel="Code"
      />
    );
  }
  render(<CodeForm />);
  const boxes = () => screen.getAllByLabelText('Code');
  const shown = () => boxes().map(({ props }) => props.value);

  fireEvent.changeText(boxes()[0], '9');
  fireEvent.changeText(boxes()[1], '123456');
  expect(onChange.mock.calls.flat()).toEqual(['9', '123456']);
  expect(shown()).toEqual([...'123456']);

  act(() => onChange(''));
  expect(shown().join('')).toBe('');
});

it.each([
  [DateButton, '2027-03-27', '2027-03-28T12:00:00Z', '2027-03-28'],
  [TimeButton, '09:00', '2000-01-01T23:45:00Z', '23:45'],
])(
  '%p picks text that no time zone touches',
  (Picker, value, picked, expected) => {
    const onChange = jest.fn();
    render(
      <Picker value={value} onChange={onChange} accessibilityLabel="When" />,
      { wrapper: OverlayProvider }
    );
    fireEvent.press(screen.getByRole('button', { name: /^When/ }));

    const picker =
      Platform.OS === 'ios'
        ? propsOf('Picker')
        : DateTimePickerAndroid.open.mock.calls[0][0];
    act(() =>
      picker.onValueChange(
        { nativeEvent: { timestamp: Date.parse(picked), utcOffset: 0 } },
        new Date(picked)
      )
    );
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

    expect(picker.timeZoneName).toBe('UTC');
    expect(picker.value.toISOString()).toContain(value);
    expect(onChange.mock.calls).toEqual([[expected]]);
  }
);

it.each([
  ['en-US', /^2:05\sPM$/, { is24Hour: false, firstDayOfWeek: 0 }],
  ['de-DE', /^14:05$/, { is24Hour: true, firstDayOfWeek: 1 }],
])('a picker follows the clock and week of %s', (locale, shown, onAndroid) =>
  inLocale(locale, () => {
    render(
      <TimeButton
        value="14:05"
        onChange={jest.fn()}
        accessibilityLabel="When"
      />,
      { wrapper: OverlayProvider }
    );
    fireEvent.press(screen.getByText(shown));

    if (Platform.OS === 'ios') expect(propsOf('Picker').locale).toBe(locale);
    else
      expect(DateTimePickerAndroid.open.mock.calls[0][0]).toMatchObject(
        onAndroid
      );
  })
);

describe('the signature pad', () => {
  const DOT = { points: [{ x: 5, y: 5 }] };
  const LINE = { points: [...DOT.points, { x: 90, y: 40 }] };

  /** The library's page in its web view, which answers only by later messages. */
  function openPad() {
    let strokes = [];
    const post = (name, data?) =>
      void Promise.resolve().then(() => propsOf('Pad')[name](data));
    const page = {
      getData: () => post('onGetData', JSON.stringify(strokes)),
      fromData: given => void (strokes = given),
      clearSignature: () => void (strokes = []),
      readSignature: jest.fn(() =>
        strokes.length
          ? post('onOK', 'data:image/png;base64,iVBOR')
          : post('onEmpty')
      ),
    };
    const [ref, onInkChange] = [createRef(), jest.fn()];
    render(<SignatureWebView ref={ref} onInkChange={onInkChange} />, {
      createNodeMock: () => page,
    });
    async function draw(stroke) {
      strokes.push(stroke);
      await propsOf('Pad').onEnd();
    }
    return { pad: ref.current, page, onInkChange, draw };
  }

  it('tells a dot from a signature, and exports on white', async () => {
    const { pad, onInkChange, draw } = openPad();
    await draw(DOT);
    await draw(LINE);
    expect(propsOf('Pad').backgroundColor).toBe('white');
    expect(await pad.exportPng()).toBe('iVBOR');
    pad.clear();
    expect(await pad.exportPng()).toBeNull();
    expect(onInkChange.mock.calls.flat()).toEqual([
      'dots',
      'signature',
      'none',
    ]);
  });

  it('keeps the signature when its web view dies before answering', async () => {
    const { pad, page, draw } = openPad();
    await draw(LINE);
    page.readSignature.mockImplementationOnce(page.clearSignature);
    const exported = pad.exportPng();
    propsOf('Pad').onLoadEnd();
    expect(await exported).toBe('iVBOR');
  });
});

it('opens a PDF from the disk only', () => {
  render(<PdfDocument name="documents/a.pdf" />);
  expect(propsOf('Pdf')).toMatchObject({
    source: { uri: 'file:///App%20Data/files/documents/a.pdf' },
    trustAllCerts: false,
  });
});

describe('maps', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const pin = {
    id: 'a',
    lat: 51.5,
    lng: -0.1,
    colour: 'blue',
    label: '1',
    title: 'Stop 1',
  };
  const day = key => ({
    pins: [pin],
    fit: { key, points: [pin] },
    accessibilityLabel: 'Map',
  });

  it('Google frames the stops once for each key', () => {
    const map = { fitToCoordinates: jest.fn() };
    render(<GoogleMap {...day('Monday')} />, { createNodeMock: () => map });
    expect(map.fitToCoordinates).not.toHaveBeenCalled();
    act(() => propsOf('Map').onMapReady());
    screen.rerender(<GoogleMap {...day('Monday')} />);
    screen.rerender(<GoogleMap {...day('Tuesday')} />);
    expect(map.fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('Google draws dashes of about the same length on screen, though iOS counts in metres', () => {
    const line = { id: 'a', kind: 'route', points: [pin], estimated: true };
    render(<GoogleMap lines={[line]} />);
    act(() =>
      propsOf('Map').onRegionChangeComplete({
        latitude: 0,
        longitudeDelta: 0.1,
      })
    );
    const metresAPoint = 11_120 / Dimensions.get('window').width;
    const [dash] = propsOf('Polyline').lineDashPattern;
    expect(Platform.OS === 'ios' ? dash / metresAPoint : dash).toBeCloseTo(
      8,
      1
    );
  });

  it('Google reports where a pin was dropped', () => {
    const onPinDragEnd = jest.fn();
    render(<GoogleMap draggablePin={pin} onPinDragEnd={onPinDragEnd} />);
    propsOf('Marker').onDragEnd({
      nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
    });
    expect(onPinDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  /** A thousand pins and forty vans in a square of about 170 points, in the middle of the map. */
  function renderCrowd(props) {
    const pins = Array.from({ length: 1000 }, (_, n) => ({
      ...pin,
      id: String(n),
      lat: ((n % 40) - 20) / 1000,
      lng: (Math.floor(n / 40) - 12) / 600,
    }));
    const drivers = pins
      .slice(0, 40)
      .map(van => ({ ...van, initials: 'AB', title: 'Van' }));
    render(<GoogleMap pins={pins} drivers={drivers} {...props} />);
    fireEvent(screen.root, 'layout', {
      nativeEvent: { layout: { width: 400, height: 400 } },
    });
    act(() =>
      propsOf('Map').onRegionChangeComplete({
        latitude: 0,
        longitude: 0,
        latitudeDelta: 0.1,
        longitudeDelta: 0.1,
      })
    );
  }
  const fingerAt = (x, y) => ({
    nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
  });

  it('Google thins a crowd to dots that can be pressed, and to vans that do not overlap', () => {
    const onPinPress = jest.fn();
    renderCrowd({ onPinPress });
    const marks = screen
      .UNSAFE_getAllByType('Marker')
      .map(({ props }) => props.children.props);
    expect(marks.filter(mark => !mark.small).map(mark => mark.title)).toEqual(
      Array(4).fill('Van')
    );
    expect(screen.UNSAFE_getAllByType('Circle').length).toBeLessThan(300);
    act(() =>
      propsOf('Map').onPress({
        nativeEvent: { coordinate: { latitude: -0.021, longitude: -0.021 } },
      })
    );
    expect(onPinPress).toHaveBeenCalledWith('0');
  });

  it('a loop selects the pins inside it, and a selected pin is carried off', () => {
    const onLasso = jest.fn();
    const pinDrag = {
      canLift: () => true,
      onLift: jest.fn(),
      onRelease: jest.fn(),
    };
    renderCrowd({ onLasso, pinDrag, selectedIds: ['7'] });
    const lasso = screen.getByTestId('lasso');
    fireEvent(lasso, 'responderGrant', fingerAt(197, 198));
    for (const [x, y] of [
      [203, 198],
      [203, 206],
      [197, 206],
    ])
      fireEvent(lasso, 'responderMove', fingerAt(x, y));
    fireEvent(lasso, 'responderRelease');
    expect(onLasso).toHaveBeenCalledWith(['499', '500']);

    const grip = screen.getByTestId('pin-grip');
    fireEvent(grip, 'responderGrant', fingerAt(120, 230));
    fireEvent(grip, 'responderRelease', fingerAt(50, 600));
    expect(pinDrag.onLift).toHaveBeenCalledWith('7', { x: 120, y: 230 });
    expect(pinDrag.onRelease.mock.calls).toEqual([[{ x: 50, y: 600 }]]);
  });

  it('the sketch centres a stop above the sheet, where it can be pressed', () => {
    const onPinPress = jest.fn();
    render(
      <SketchMap
        {...day('Monday')}
        insets={{ bottom: 400 }}
        onPinPress={onPinPress}
      />
    );
    fireEvent(screen.getByLabelText('Map'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    });

    const stop = screen.getByRole('button', { name: 'Stop 1' });
    expect(stop).toHaveStyle({ left: 200 - 24, top: 200 - 48 });
    fireEvent.press(stop);
    expect(onPinPress).toHaveBeenCalledWith('a');
  });
});

it('scans once the camera is allowed, and says when it is not', async () => {
  const events = { onScan: jest.fn(), onStateChange: jest.fn() };
  const scanner = (
    <CameraScanner {...events} torch accessibilityLabel="Scanner" />
  );
  request.mockResolvedValueOnce('blocked');
  render(scanner);
  await act(() => Promise.resolve());
  expect(events.onStateChange).toHaveBeenLastCalledWith({ status: 'denied' });
  expect(screen.queryByLabelText('Scanner')).toBeNull();

  render(scanner);
  const camera = await screen.findByLabelText(
    'Scanner',
    {},
    { timeout: 60_000 }
  );
  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(camera.props).toMatchObject({
    scanBarcode: true,
    torchMode: 'on',
    cameraType: 'back',
  });
  for (const codeStringValue of [null, 'CH-1'])
    fireEvent(camera, 'readCode', { nativeEvent: { codeStringValue } });
  expect(events.onScan.mock.calls).toEqual([['CH-1']]);
});
