// Small settings that live outside the database.
import type { CoreContext } from './context';
import type { SortOrder } from './models';

export interface Preferences {
  sortOrder: SortOrder;
  includeQueue: boolean;
  fetchPageTitles: boolean;
  lastExportAt: number | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  sortOrder: 'newest',
  includeQueue: false,
  fetchPageTitles: true,
  lastExportAt: null,
};

export function getPreference<Key extends keyof Preferences>(
  context: CoreContext,
  key: Key,
): Preferences[Key] {
  const json = context.services.preferences.getValue(key);
  return json === null ? DEFAULT_PREFERENCES[key] : (JSON.parse(json) as Preferences[Key]);
}

export function setPreference<Key extends keyof Preferences>(
  context: CoreContext,
  key: Key,
  value: Preferences[Key],
): void {
  context.services.preferences.setValue(key, JSON.stringify(value));
}
