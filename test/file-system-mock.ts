// An in-memory expo-file-system. Like the real one, it throws on creating an existing or deleting a missing item.

export const storedItems = new Map();
export const Paths = { cache: 'file:///cache', document: { parentDirectory: 'file:///home' } };

class FileSystemItem {
    constructor(...parts) {
        this.uri = parts.map(part => part.uri ?? part).join('/');
        this.name = this.uri.split('/').at(-1);
    }

    get exists() {
        return [...storedItems.keys()].some(uri => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }

    create({ idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`Already exists: uri=${this.uri}`);
        storedItems.set(this.uri, { bytes: [], lastModified: Date.now() });
    }

    delete() {
        if (!this.exists) throw new Error(`Does not exist: uri=${this.uri}`);
        for (const uri of storedItems.keys()) if (uri.startsWith(this.uri)) storedItems.delete(uri);
    }
}

export class File extends FileSystemItem {
    get size() {
        return storedItems.get(this.uri).bytes.length;
    }

    get lastModified() {
        return storedItems.get(this.uri).lastModified;
    }

    write(bytes) {
        storedItems.get(this.uri).bytes = bytes;
    }

    async move(destination) {
        destination.create();
        destination.write(storedItems.get(this.uri).bytes);
        this.delete();
    }
}

export class Directory extends FileSystemItem {
    list() {
        return [...storedItems.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri));
    }
}

export function listFileUris() {
    return [...storedItems.keys()].filter(uri => /\.\w+$/.test(uri));
}
