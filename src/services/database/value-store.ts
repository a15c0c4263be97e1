import { eq, sql } from 'drizzle-orm';

import type { QueryBuilder, QueryQueue } from './query-queue';
import { storedValues } from './schema';

/** Names a stored JSON value and carries its type. */
export interface ValueKey<Value> {
  name: string;
  /** Never set; it only ties `Value` to the key. */
  valueType?: Value;
}

export interface ValueStore {
  get<Value>(key: ValueKey<Value>): Promise<Value | null>;
  set<Value>(key: ValueKey<Value>, value: NoInfer<Value>): Promise<void>;
  /** Reads and writes in one transaction, and returns the new value. */
  update<Value>(key: ValueKey<Value>, getNext: (current: Value | null) => Value): Promise<Value>;
  delete(key: ValueKey<unknown>): Promise<void>;
}

export function defineValueKey<Value>(name: string): ValueKey<Value> {
  return { name };
}

export async function readValue<Value>(
  builder: QueryBuilder,
  key: ValueKey<Value>,
): Promise<Value | null> {
  const [row] = await builder.select().from(storedValues).where(eq(storedValues.key, key.name));
  return row ? (row.value as Value) : null;
}

/** A null `value` deletes the key. */
export async function writeValue<Value>(
  builder: QueryBuilder,
  key: ValueKey<Value>,
  value: NoInfer<Value> | null,
): Promise<void> {
  await (value === null
    ? builder.delete(storedValues).where(eq(storedValues.key, key.name))
    : builder.run(
        sql`replace into ${storedValues} values (${key.name}, ${JSON.stringify(value)})`,
      ));
}

export function createValueStore(queue: QueryQueue, onChange?: () => void): ValueStore {
  async function setValue<Value>(key: ValueKey<Value>, value: Value | null): Promise<void> {
    await queue.write((builder) => writeValue(builder, key, value));
    onChange?.();
  }

  return {
    get: (key) => queue.read((builder) => readValue(builder, key)),
    set: setValue,
    delete: (key) => setValue(key, null),
    async update(key, getNext) {
      const nextValue = await queue.write(async (builder) => {
        const value = getNext(await readValue(builder, key));
        await writeValue(builder, key, value);
        return value;
      });
      onChange?.();
      return nextValue;
    },
  };
}

export interface CachedValue<Value> {
  get(): Promise<Value | null>;
  set(value: Value | null): Promise<void>;
}

/** For a large value: it is parsed once, and `get` returns the same object until `set`. */
export function createCachedValue<Value>(
  queue: QueryQueue,
  key: ValueKey<Value>,
  onChange: () => void,
): CachedValue<Value> {
  let cached: Value | null | undefined;
  return {
    get: () =>
      queue.read(async (builder) => {
        if (cached === undefined) cached = await readValue(builder, key);
        return cached;
      }),
    async set(value) {
      await queue.write((builder) => {
        cached = undefined;
        return writeValue(builder, key, value);
      });
      onChange();
    },
  };
}
