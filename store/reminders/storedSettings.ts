import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
  reminderSettingsSchema,
} from '@/domain/reminders/reminderSettings';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { parseValue, serializeValue } from '@/store/persistence/storageFormat';

/** Outside every owner's keys, because the notification permission also belongs to the device. */
const SETTINGS_KEY = 'device/reminders';

export async function loadReminderSettings(
  keyValueStore: KeyValueStore,
): Promise<ReminderSettings> {
  const [value] = await keyValueStore.getMany([SETTINGS_KEY]);
  return parseValue(value, reminderSettingsSchema) ?? DEFAULT_REMINDER_SETTINGS;
}

/** Merges `changes` into the stored settings, and resolves to the result. */
export async function updateReminderSettings(
  keyValueStore: KeyValueStore,
  changes: Partial<ReminderSettings>,
): Promise<ReminderSettings> {
  const settings = { ...(await loadReminderSettings(keyValueStore)), ...changes };
  await keyValueStore.setMany([[SETTINGS_KEY, serializeValue(settings)]]);
  return settings;
}
