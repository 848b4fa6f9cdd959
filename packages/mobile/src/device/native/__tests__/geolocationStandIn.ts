// The geolocation library as its Play Services manager behaves: a watch is registered only after a check of settings.
export const SETTINGS_CHECK_MS = 200;

export const phone = {
  locationOn: true,
  /** Each of these keeps the GPS awake. */
  nativeListeners: new Set(),
  emitFix(position) {
    phone.nativeListeners.forEach(() => watcher?.onPosition(position));
  },
};

let watcher;
let latestListener;

export default {
  setRNConfiguration() {},

  watchPosition: jest.fn((onPosition, onError) => {
    const listener = (latestListener = {});
    watcher = { onPosition, onError };
    setTimeout(() => {
      if (phone.locationOn) phone.nativeListeners.add(listener);
      else watcher?.onError({ code: 2, message: 'Location not available' });
    }, SETTINGS_CHECK_MS);
    return 1000;
  }),

  clearWatch: jest.fn(() => {
    watcher = null;
    phone.nativeListeners.delete(latestListener);
  }),
};
