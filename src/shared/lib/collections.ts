/** Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    let group: Item[] | undefined;
    let groupKey: Key | undefined;
    for (let index = 0; index < items.length; index++) {
        const key = getKey(items[index]);
        // Most inputs are sorted, so consecutive items usually share a group.
        if (key !== groupKey) group = groups.get(key);
        groupKey = key;
        if (group) {
            group.push(items[index]);
        } else {
            // A literal allocates one slot, whereas push() on an empty array reserves many.
            group = [items[index]];
            groups.set(key, group);
        }
    }
    return groups;
}

export function listIntegers(count: number, first: number = 0): number[] {
    return Array.from({ length: count }, (_, index) => first + index);
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}
