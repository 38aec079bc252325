import { z } from 'zod';

import type { Services } from '@/services/types';

import { localeSchema } from './schemas/account';
import { loadStoredValue, type StoredValue } from './storedValue';

const settingsSchema = z.object({
  locale: localeSchema,
  /** The camera's height above the ground. Null until the user has been asked. */
  phoneHeightCm: z.number().nullable().default(null),
  hasSeenSignIn: z.boolean().default(false),
  mapLayer: z.enum(['satellite', 'base']).default('satellite'),
});

/** Preferences of the phone, shared by its accounts. */
export type Settings = z.infer<typeof settingsSchema>;

function createDefaultSettings(locale: Settings['locale']): Settings {
  return settingsSchema.parse({ locale });
}

export function loadSettings(services: Services): Promise<StoredValue<Settings>> {
  return loadStoredValue({
    storage: services.keyValueStorage,
    key: 'settings',
    schema: settingsSchema,
    defaultValue: createDefaultSettings(services.deviceLocale),
  });
}
