import type {Locale} from '../../domain/locale';
import type {AuthUser} from './backend/AuthService';
import type {KeyValueStorage} from './KeyValueStorage';

const KEY_PREFIX = 'v1/preferences/';

/** Device settings, stored independently of any user's records. */
interface Preferences {
  hasSeenIntro: boolean;
  locale: Locale;
  user: AuthUser | null;
}

export function getDeviceLocale(): Locale {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('it') ? 'it' : 'en';
}

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  async function readValue(name: keyof Preferences) {
    return JSON.parse((await storage.getItem(KEY_PREFIX + name)) ?? 'null');
  }
  return {
    hasSeenIntro: (await readValue('hasSeenIntro')) ?? false,
    locale: (await readValue('locale')) ?? getDeviceLocale(),
    user: await readValue('user'),
  };
}

export function savePreferences(storage: KeyValueStorage, changes: Partial<Preferences>) {
  const values = Object.entries(changes).map(([name, value]) => [
    KEY_PREFIX + name,
    JSON.stringify(value),
  ]);
  return storage.setMany(Object.fromEntries(values));
}
