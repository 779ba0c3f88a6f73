/** For a lookup that a foreign key guarantees. */
export function getRequiredValue<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`No value for key ${key}`);
  return value;
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
