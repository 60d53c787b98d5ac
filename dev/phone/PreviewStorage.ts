import { FakeStorage } from '../../test/fakes/FakeStorage';

const DATABASE_NAME = 'kinday';
const STORE_NAME = 'values';

const waitForResult = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Mirrors every write to IndexedDB, because ten years of data exceed the localStorage quota. */
export class PreviewStorage extends FakeStorage {
  private database: IDBDatabase;

  private constructor(database: IDBDatabase, entries: Record<string, string>) {
    super(entries);
    this.database = database;
  }

  static async open(): Promise<PreviewStorage> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    const database = await waitForResult(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const entries = await waitForResult<[string, string][]>(store.getAll());
    return new PreviewStorage(database, Object.fromEntries(entries));
  }

  /** Answers in a later task, as the phone does, so that the screen updates between dose months. */
  override async getItem(key: string): Promise<string | null> {
    await new Promise(resolve => setTimeout(resolve));
    return super.getItem(key);
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    await super.setMany(entries);
    await this.persistKeys(Object.keys(entries));
  }

  override async removeMany(keys: string[]): Promise<void> {
    await super.removeMany(keys);
    await this.persistKeys(keys);
  }

  /** Replaces the whole content, whatever the failure switches say. */
  replaceEntries(entries: Record<string, string>): Promise<void> {
    const previousKeys = [...this.values.keys()];
    this.values = new Map(Object.entries(entries));
    return this.persistKeys([...previousKeys, ...this.values.keys()]);
  }

  /** Truncates the JSON under `key`, as an interrupted write would. */
  corruptValue(key: string): Promise<void> {
    this.values.set(key, (this.values.get(key) ?? '[]').slice(0, -1));
    return this.persistKeys([key]);
  }

  private persistKeys(keys: string[]): Promise<void> {
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    const store = transaction.objectStore(STORE_NAME);
    new Set(keys).forEach(key =>
      this.values.has(key) ? store.put([key, this.values.get(key)], key) : store.delete(key),
    );
    transaction.commit();
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
