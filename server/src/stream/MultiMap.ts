const EMPTY_SET: ReadonlySet<never> = new Set();

/** A map from each key to a non-empty set of values. */
export class MultiMap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Set<Value>>();

  get(key: Key): ReadonlySet<Value> {
    return this.valuesByKey.get(key) ?? EMPTY_SET;
  }

  add(key: Key, value: Value): void {
    this.valuesByKey.set(key, (this.valuesByKey.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values?.delete(value) && values.size === 0) this.valuesByKey.delete(key);
  }

  *values(): Generator<Value> {
    for (const values of this.valuesByKey.values()) yield* values;
  }
}
