import isEqual from 'fast-deep-equal';
import type { Dealership } from '../api/generated';

/** Unsaved settings: `draft` is `base` with the user's changes. */
export interface SettingsEdit {
  base: Dealership;
  draft: Dealership;
  /** Saving would replace a value that another manager has changed since the edit began. */
  hasConflict: boolean;
}

export function startEdit(dealership: Dealership, changes: Partial<Dealership> = {}): SettingsEdit {
  return { base: dealership, draft: { ...dealership, ...changes }, hasConflict: false };
}

/**
 * Reapplies the user's changes on top of `latest`. Lists merge by item, so two managers who
 * change different services or weekdays keep both changes. In a conflict the draft's value stays.
 */
export function rebaseEdit(edit: SettingsEdit, latest: Dealership): SettingsEdit {
  if (edit.base.version === latest.version) return edit;
  let { hasConflict } = edit;

  function mergeValue<Value>(getValue: (settings: Dealership) => Value): Value {
    const baseValue = getValue(edit.base);
    const draftValue = getValue(edit.draft);
    const latestValue = getValue(latest);
    if (isEqual(draftValue, baseValue)) return latestValue;

    hasConflict ||= !isEqual(latestValue, baseValue) && !isEqual(latestValue, draftValue);
    return draftValue;
  }

  function mergeList<Item>(
    getItems: (settings: Dealership) => Item[],
    getKey: (item: Item) => string | number,
  ): Item[] {
    const keys = new Set([...getItems(latest), ...getItems(edit.draft)].map(getKey));
    return [...keys]
      .map((key) => mergeValue((settings) => getItems(settings).find((item) => getKey(item) === key)))
      .filter((item) => item !== undefined);
  }

  const draft: Dealership = {
    ...latest,
    timezone: mergeValue(({ timezone }) => timezone),
    deskNumber: mergeValue(({ deskNumber }) => deskNumber),
    overflowRingSec: mergeValue(({ overflowRingSec }) => overflowRingSec),
    slotCapacity: mergeValue(({ slotCapacity }) => slotCapacity),
    importDateOrder: mergeValue(({ importDateOrder }) => importDateOrder),
    aiEnabled: mergeValue(({ aiEnabled }) => aiEnabled),
    aiGreeting: mergeValue(({ aiGreeting }) => aiGreeting),
    aiGreetingTranslations: Object.fromEntries(
      mergeList(
        ({ aiGreetingTranslations }) => Object.entries(aiGreetingTranslations),
        ([language]) => language,
      ),
    ),
    aiLanguages: mergeList(({ aiLanguages }) => aiLanguages, String),
    aiQuestions: mergeList(
      ({ aiQuestions }) => aiQuestions,
      ({ id }) => id,
    ),
    businessHours: mergeList(
      ({ businessHours }) => businessHours,
      ({ weekday }) => weekday,
    ),
    holidays: mergeList(
      ({ holidays }) => holidays,
      ({ date }) => date,
    ),
    serviceTypes: mergeList(
      ({ serviceTypes }) => serviceTypes,
      ({ id }) => id,
    ),
  };
  return { base: latest, draft, hasConflict };
}

/** Replaces the item that has the same id, or appends `newItem`. */
export function upsertById<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  const hasItem = items.some(({ id }) => id === newItem.id);
  return hasItem ? items.map((item) => (item.id === newItem.id ? newItem : item)) : [...items, newItem];
}
