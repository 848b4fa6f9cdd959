// A phone's disk, GPS and notification in memory, for running the app's store in Node.
import { createListeners } from '../../../packages/mobile/src/device/common/listeners';
import {
  checkSize,
  checkStatus,
  toAnswer,
} from '../../../packages/mobile/src/device/common/transfers';
import { FileError } from '../../../packages/mobile/src/device/FileError';
import type {
  Device,
  Files,
  LocationFault,
  LocationFix,
  LocationPermission,
  LocationService,
  Notice,
  ShiftNotice,
} from '../../../packages/mobile/src/device/types';

/** What outlives a run of the app. */
export const createHardware = () => ({
  values: new Map<string, string>(),
  files: new Map<string, Buffer>(),
  diskFull: false,
  /** Reads of keys that start with this fail. */
  unreadable: null as string | null,
  bytesWritten: 0,
  permission: 'granted' as LocationPermission['status'],
  notice: null as ShiftNotice | null,
  /** The notices that made a sound. */
  alerts: [] as Notice[],
  /** False for an iPhone. */
  runsWithoutWatch: true,
});
export type Hardware = ReturnType<typeof createHardware>;

type OnDisk = <Result>(operation: () => Result) => Promise<Result>;

function storageOn(hardware: Hardware, onDisk: OnDisk): Device['storage'] {
  const { values } = hardware;
  const read = <Result>(key: string, operation: () => Result) =>
    onDisk(() => {
      if (hardware.unreadable && key.startsWith(hardware.unreadable))
        throw new Error('The disk did not answer');
      return operation();
    });
  return {
    keys: prefix =>
      read(prefix, () =>
        [...values.keys()].filter(key => key.startsWith(prefix)).sort()
      ),
    getItem: key => read(key, () => values.get(key) ?? null),
    removeItem: key => onDisk(() => void values.delete(key)),
    setItem: (key, value) =>
      onDisk(() => {
        if (hardware.diskFull) throw new FileError('disk-full');
        hardware.bytesWritten += value.length;
        values.set(key, value);
      }),
  };
}

async function transfer(url: string, request: RequestInit) {
  try {
    const response = await fetch(url, request);
    return {
      status: response.status,
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  } catch {
    throw new FileError('network');
  }
}

/** A picked file's `uri` holds its bytes, in base64. */
function filesOn(
  hardware: Hardware,
  onDisk: OnDisk
): Omit<Files, 'uri' | 'handOver'> {
  const { files } = hardware;
  const save = (name: string, bytes: Buffer) =>
    onDisk(() => {
      if (hardware.diskFull) throw new FileError('disk-full');
      files.set(name, bytes);
    });
  return {
    savePng: (name, base64) => save(name, Buffer.from(base64, 'base64')),
    savePicked: (name, { uri }) => save(name, Buffer.from(uri, 'base64')),
    exists: name => onDisk(() => files.has(name)),
    list: folder =>
      onDisk(() =>
        [...files.keys()].filter(name => name.startsWith(`${folder}/`))
      ),
    remove: name => onDisk(() => void files.delete(name)),

    async download({ url, headers, name, sizeBytes }) {
      const { status, bytes } = await transfer(url, { headers });
      checkStatus(status);
      checkSize(bytes.length, sizeBytes);
      await save(name, bytes);
    },

    async upload({ url, headers, file, fields = {} }) {
      const content = 'name' in file && files.get(file.name);
      if (!content) throw new FileError('missing');
      const body = new FormData();
      for (const [name, value] of Object.entries(fields))
        body.append(name, value);
      body.append('file', new Blob([new Uint8Array(content)]));
      const { status, bytes } = await transfer(url, {
        method: 'POST',
        headers,
        body,
      });
      return toAnswer(status, bytes.toString());
    },
  };
}

/** The device for one run of the app. */
export function bootDevice(hardware: Hardware, serverUrl: string) {
  const fixes = createListeners<LocationFix>();
  const faults = createListeners<LocationFault>();
  const ticks = createListeners<void>();
  let powered = true;
  const onDisk: OnDisk = operation =>
    new Promise(resolve => powered && resolve(operation()));
  const permission = () =>
    Promise.resolve({ status: hardware.permission, approximate: false });
  const storage = storageOn(hardware, onDisk);
  const location: LocationService = {
    worksInBackground: true,
    runsWithoutWatch: hardware.runsWithoutWatch,
    openSettings: null,
    checkPermission: permission,
    requestForeground() {
      if (hardware.permission === 'not-asked') hardware.permission = 'granted';
      return permission();
    },
    requestBackground: permission,
    watch(onFix, onFault) {
      const stops = [fixes.add(onFix), faults.add(onFault)];
      return () => stops.forEach(stop => stop());
    },
    tick: (_, onTick) => ticks.add(onTick),
    keepRunning: notice => onDisk(() => void (hardware.notice = notice)),
    stopRunning: () => onDisk(() => void (hardware.notice = null)),
  };
  const device: Partial<Device> = {
    serverUrl,
    languages: () => ['en-GB'],
    storage,
    secrets: storage,
    location,
    files: filesOn(hardware, onDisk) as Files,
    notices: {
      requestPermission: () => Promise.resolve(true),
      show: notice => onDisk(() => void hardware.alerts.push(notice)),
      onPress: () => () => undefined,
    },
    connectivity: { subscribe: () => () => undefined },
    uncaughtErrors: { subscribe: () => () => undefined },
    readInfo: () =>
      Promise.resolve({
        model: 'Simulated',
        os: 'Android 15',
        appVersion: '1.0.0',
        batteryLevel: 0.8,
      }),
  };
  return {
    device: device as Device,
    giveFix: fixes.emit,
    giveFault: faults.emit,
    tick: ticks.emit,
    cutPower: () => (powered = false),
  };
}
