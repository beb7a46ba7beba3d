export function appendTo<Key, Value>(multiMap: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = multiMap.get(key);
  if (values) values.push(value);
  else multiMap.set(key, [value]);
}

/** `Map.groupBy`, which Node 20 lacks. A plain object is unsafe here, because keys come from the file. */
export function groupToMap<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const multiMap = new Map<Key, Value[]>();
  for (const value of values) appendTo(multiMap, getKey(value), value);
  return multiMap;
}
