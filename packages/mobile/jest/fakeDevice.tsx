// A device that lives in memory, for rendering screens without native code.
import { Platform, View } from 'react-native';
import { CANCELLED } from '../src/device/common/picking';
import { readCatalogues } from '../src/device/native/catalogues';
import type { Device, Files, ListableStore } from '../src/device/types';

const resolves =
  <const Value,>(value: Value) =>
  () =>
    Promise.resolve(value);
const done = resolves(undefined);
const neverFires = () => () => undefined;

function LabelledView({ accessibilityLabel }: { accessibilityLabel: string }) {
  return <View accessible aria-label={accessibilityLabel} />;
}

function memoryStore(): ListableStore {
  const values = new Map<string, string>();
  return {
    keys: prefix =>
      Promise.resolve(
        [...values.keys()].filter(key => key.startsWith(prefix)).sort()
      ),
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
  };
}

function memoryFiles(): Files {
  const names = new Set<string>();
  const save = (name: string) => Promise.resolve(void names.add(name));
  return {
    savePng: save,
    savePicked: save,
    exists: name => Promise.resolve(names.has(name)),
    list: folder =>
      Promise.resolve([...names].filter(name => name.startsWith(`${folder}/`))),
    remove: name => Promise.resolve(void names.delete(name)),
    uri: name => Promise.resolve(`file:///${name}`),
    download: ({ name }) => save(name),
    upload: resolves({ status: 201, body: {} }),
    handOver: done,
  };
}

export function createFakeDevice(): Device {
  const granted = resolves({ status: 'granted', approximate: false });
  const cancelled = resolves(CANCELLED);
  return {
    serverUrl: null,
    languages: () => ['en-GB'],
    readCatalogues,
    MapView: LabelledView,
    PdfView: LabelledView,
    SignaturePad: LabelledView,
    Scanner: LabelledView,
    DatePicker: LabelledView,
    TimePicker: LabelledView,
    CodeInput: LabelledView,
    location: {
      worksInBackground: true,
      runsWithoutWatch: Platform.OS === 'android',
      checkPermission: granted,
      requestForeground: granted,
      requestBackground: granted,
      openSettings: done,
      watch: neverFires,
      tick: neverFires,
      keepRunning: done,
      stopRunning: done,
    },
    files: memoryFiles(),
    pickers: {
      documents: cancelled,
      images: cancelled,
      camera: cancelled,
      spreadsheet: cancelled,
    },
    connectivity: { subscribe: neverFires },
    notices: {
      requestPermission: resolves(true),
      show: done,
      onPress: neverFires,
    },
    links: {
      navigate: resolves(true),
      call: resolves(true),
      copy: resolves(true),
    },
    storage: memoryStore(),
    secrets: memoryStore(),
    uncaughtErrors: { subscribe: neverFires },
    readInfo: resolves({
      model: 'Sample phone',
      os: Platform.OS,
      appVersion: '1.0.0',
      batteryLevel: 0.8,
    }),
  };
}
