// AsyncStorage as on Android: text goes through UTF-8, and a row over 2 MB is saved but cannot be read.
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const rows = new Map<string, Buffer>();

function read(key) {
  if (rows.get(key)?.length > CURSOR_WINDOW_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return rows.get(key)?.toString() ?? null;
}

const database = {
  getAllKeys: async () => [...rows.keys()],
  getItem: async key => read(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
  setMany: jest.fn(async entries => {
    for (const [key, value] of Object.entries(entries))
      rows.set(key, Buffer.from(value));
  }),
  removeMany: async keys => keys.forEach(key => rows.delete(key)),
};

export const createAsyncStorage = () => database;
