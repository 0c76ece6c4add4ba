export interface RecordCollection<Value extends { id: string }> {
  /** Lists the records in the order of their first insertion. */
  list(): Promise<Value[]>;
  /** Inserts or replaces by `id`, all or nothing. */
  put(records: Value[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** Storage for lists that outgrow a key-value entry, such as the scan index and the upload queue. */
export interface RecordStore {
  getCollection<Value extends { id: string }>(name: string): RecordCollection<Value>;
}
