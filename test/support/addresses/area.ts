// Makes map features the server's current area, addresses only.
import type { FeatureBatches } from '@vanward/region';
import type { Point } from '@vanward/shared';
import {
  onlyRow,
  type Database,
} from '../../../packages/server/src/db/database';
import { areas } from '../../../packages/server/src/db/schema';
import {
  removeAddresses,
  storeAddresses,
} from '../../../packages/server/src/services/addresses/indexAddresses';

export async function loadAddresses(
  db: Database,
  features: FeatureBatches,
  { lat, lng }: Point
) {
  for (const old of await db.delete(areas).returning())
    await removeAddresses(db, old.id);
  const { id } = onlyRow(
    await db
      .insert(areas)
      .values({ name: 'Addresses', bounds: [lng, lat, lng, lat] })
      .returning()
  );
  await storeAddresses(db, id, features);
  await db.update(areas).set({ current: true });
}
