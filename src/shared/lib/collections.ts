/** Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    items.forEach(item => {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    });
    return groups;
}

export function listIntegers(count: number, first: number = 0): number[] {
    return Array.from({ length: count }, (_, index) => first + index);
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}
