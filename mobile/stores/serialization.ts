import type { z } from 'zod';

/** The version of every stored record and JSON file. */
const FORMAT_VERSION = 1;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined, with a warning that names `location`, when `text` is corrupt. */
export function deserializeValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
  location: string,
): Value | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    if (version !== FORMAT_VERSION) throw new Error(`Unknown format version ${String(version)}.`);
    return schema.parse(data);
  } catch (error) {
    console.warn(`Skipped the unreadable value at ${location}.`, error);
    return undefined;
  }
}
