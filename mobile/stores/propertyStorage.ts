import { createStore, type StoreApi } from 'zustand/vanilla';

import { areBoundsOverlapping, containsPosition, getBounds, type Bounds } from '@/domain/geometry';
import type { Services } from '@/services/types';
import type { Position } from '@/types/api';
import type { PropertyDetails, PropertyIndexEntry } from '@/types/property';

import type { Collection } from './collection';
import { readJsonFile, writeJsonFile } from './jsonFiles';
import { propertyDetailsSchema } from './schemas/property';

/** The properties on the phone: an index in key-value storage, and one file for each. */
export type PropertyStorage = {
  index: Collection<PropertyIndexEntry>;
  /** By ID, the properties that have been read or saved since the profile opened. */
  loaded: StoreApi<Record<string, PropertyDetails>>;
  read(id: string): Promise<PropertyDetails | undefined>;
  /** Reads the properties whose bounds overlap `bounds`, the most recently stored first. */
  readOverlapping(bounds: Bounds): Promise<PropertyDetails[]>;
  readAt(position: Position): Promise<PropertyDetails | undefined>;
  /** The property reaches `loaded` even when the write fails. */
  save(property: PropertyDetails): Promise<void>;
  /** Adds a property to the recent searches, or removes it when `searchedAt` is undefined. */
  setSearchTime(id: string, searchedAt: string | undefined): Promise<void>;
};

type PropertyStorageOptions = {
  services: Pick<Services, 'files' | 'clock'>;
  directory: string;
  index: Collection<PropertyIndexEntry>;
  runExclusive: (operation: () => Promise<void>) => Promise<void>;
};

export function createPropertyStorage({
  services: { files, clock },
  directory,
  index,
  runExclusive,
}: PropertyStorageOptions): PropertyStorage {
  const loaded = createStore<Record<string, PropertyDetails>>(() => ({}));
  const getPath = (id: string): string => `${directory}/property-${id}.json`;

  async function read(id: string): Promise<PropertyDetails | undefined> {
    if (!loaded.getState()[id] && index.get(id)) {
      const stored = await readJsonFile(files, getPath(id), propertyDetailsSchema);
      if (stored && !loaded.getState()[id]) loaded.setState({ [id]: stored });
    }
    return loaded.getState()[id];
  }

  async function readOverlapping(bounds: Bounds): Promise<PropertyDetails[]> {
    const entries = index
      .list()
      .filter((entry) => areBoundsOverlapping(entry.bounds, bounds))
      .sort((first, second) => second.storedAt.localeCompare(first.storedAt));
    const properties = await Promise.all(entries.map(({ id }) => read(id)));
    return properties.filter((property) => property !== undefined);
  }

  function save(property: PropertyDetails): Promise<void> {
    const { id, areaHa, bounds, compartments } = property;
    loaded.setState({ [id]: property });
    return runExclusive(async () => {
      await writeJsonFile(files, getPath(id), property);
      await index.put({
        id,
        areaHa,
        bounds,
        compartmentCount: compartments.length,
        storedAt: clock.now().toISOString(),
        searchedAt: index.get(id)?.searchedAt,
      });
    });
  }

  return {
    index,
    loaded,
    read,
    readOverlapping,
    save,
    async readAt(position) {
      const candidates = await readOverlapping(getBounds([position]));
      return candidates.find(({ boundary }) => containsPosition(boundary, position));
    },
    async setSearchTime(id, searchedAt) {
      const unstoredProperty = index.get(id) ? undefined : loaded.getState()[id];
      if (unstoredProperty) await save(unstoredProperty);
      await runExclusive(async () => {
        const entry = index.get(id);
        if (entry) await index.put({ ...entry, searchedAt });
      });
    },
  };
}
