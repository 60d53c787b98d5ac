import type { KeyValueStorage } from '../../src/shared/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  values: Map<string, string>;
  shouldRejectReads = false;
  shouldRejectWrites = false;

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getItem(key: string) {
    return (await this.getMany([key]))[key];
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]) {
    this.assertReadable();
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.assertWritable();
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.values.keys()];
  }

  private assertReadable() {
    if (this.shouldRejectReads) {
      throw new Error('Read rejected: shouldRejectReads is true');
    }
  }

  private assertWritable() {
    if (this.shouldRejectWrites) {
      throw new Error('Write rejected: shouldRejectWrites is true');
    }
  }
}
