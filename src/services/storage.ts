/** The part of async-storage that the app uses. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: every row is written, or none. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface CloudRecord {
  /** The same for every version of a record, and unique in the store. */
  id: string;
  kind: 'profile' | 'team' | 'game' | 'log' | 'sticker' | 'tombstone';
  /** The profile or team that the record belongs to. */
  ownerId: string;
  updatedAt: string;
  /** The device that wrote this version. */
  deviceId: string;
  format: number;
  /** JSON that the store need not understand. */
  value: unknown;
}

export interface ArrivedRecord extends CloudRecord {
  /** The store's own stamp, above that of every record that it took earlier. */
  arrivedAt: number;
}

/** The user's own cloud storage. Either call rejects while it is unavailable. */
export interface CloudStore {
  /**
   * The first records that arrived after `since`, in order of arrival. The
   * store chooses how many; none means that there are no more.
   */
  pull(since: number): Promise<ArrivedRecord[]>;
  /**
   * Keeps, for each id, the later `updatedAt` and then the greater `deviceId`.
   * A tombstone erases its owner's other records and shuts out later ones.
   */
  push(records: CloudRecord[]): Promise<void>;
}

export interface StorageServices {
  storage: KeyValueStore;
  cloud?: CloudStore;
}
