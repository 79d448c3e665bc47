/** The part of AsyncStorage that Tarn uses. Every method rejects on an I/O error. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  /** Writes all entries in one transaction. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
