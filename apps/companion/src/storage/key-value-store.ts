/** Named texts in the keychain or in a directory. */
export interface KeyValueStore {
  /** Where the owner finds the entry, for error messages. */
  describeEntry(name: string): string;
  /** Null only when the entry is absent. A locked or unreadable store rejects. */
  readEntry(name: string): Promise<string | null>;
  /** Replaces the entry completely or not at all. One call at a time for each `name`. */
  writeEntry(name: string, text: string): Promise<void>;
}
