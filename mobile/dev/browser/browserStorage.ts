import type { Services } from '@/services/types';

import type { DevControls } from '../controls';
import { limitTable } from '../storage/table';
import { createTableFiles } from '../storage/tableFiles';
import { createTableKeyValueStorage, createTableSecureStorage } from '../storage/tableStorage';
import { openIndexedDbTable } from './indexedDbTable';

export function listBrowserFiles(): Promise<string[]> {
  return openIndexedDbTable('files').listKeys('');
}

export function createBrowserStorage(
  controls: DevControls,
): Pick<Services, 'keyValueStorage' | 'secureStorage' | 'files'> {
  const isFull = (): boolean => controls.getState().isDiskFull;
  const sources = new Map<string, Promise<ArrayBuffer>>();

  return {
    keyValueStorage: createTableKeyValueStorage(limitTable(openIndexedDbTable('records'), isFull)),
    secureStorage: createTableSecureStorage(openIndexedDbTable('tokens')),
    files: createTableFiles({
      table: limitTable(openIndexedDbTable('files'), isFull),
      async readSource(uri) {
        const content = sources.get(uri) ?? fetch(uri).then((response) => response.arrayBuffer());
        sources.set(uri, content);
        return new Uint8Array(await content);
      },
      createUri: (_path, content) => URL.createObjectURL(new Blob([content])),
    }),
  };
}
