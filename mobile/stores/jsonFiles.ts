import type { z } from 'zod';

import type { FileStorage } from '@/services/files/types';

import { deserializeValue, serializeValue } from './serialization';

/** Resolves to undefined when the file is missing or corrupt. */
export async function readJsonFile<Value>(
  files: FileStorage,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  if (!(await files.getInfo(path))) return undefined;
  return deserializeValue(await files.readText(path), schema, path);
}

export function writeJsonFile(files: FileStorage, path: string, value: unknown): Promise<void> {
  return files.write(path, serializeValue(value));
}
