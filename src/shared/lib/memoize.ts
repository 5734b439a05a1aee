interface Cache<Key, Value> {
    get(key: Key): Value | undefined;
    set(key: Key, value: Value): unknown;
}

/** `compute` must not return `undefined`, which marks a cache miss. */
export function memoize<Key, Value>(
    compute: (key: Key) => Value,
    cache: Cache<Key, Value> = new Map<Key, Value>()
): (key: Key) => Value {
    return key => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
}

/** Caches by object identity. A value is released together with its key. */
export function memoizeByReference<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    return memoize(compute, new WeakMap<Key, Value>());
}
