/** Looks up a key that a foreign key or an earlier validation guarantees. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`No entry for key=${String(key)}`);
  return value;
}
