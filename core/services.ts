// The interfaces that the app needs from a device. platform/ implements them for phones, dev/ for browsers
// and Node. An implementation holds no product rule.
import type { Barcode, Share, SharedFile } from './models';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** Parameters are positional: `?` or `?1`. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Runs one statement of any kind and returns its rows; none for a write without RETURNING. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens the app's database, creating it when absent. */
  openConnection(): Promise<SqlConnection>;
  /** Removes the closed database with its -wal, -shm and -journal files. */
  deleteDatabase(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** Epoch milliseconds, or null where the file system does not report it. */
  modifiedAt: number | null;
}

export interface RangeReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Every location is a percent-encoded URI that an image view can load. A target's parent must exist. */
export interface FileService {
  /** Private, persistent and without a trailing slash. It holds no database or preference file. */
  readonly documentDirectory: string;
  /** The app's whole cache, without a trailing slash. The system may empty it. */
  readonly cacheDirectory: string;
  /** Null when no file is there. */
  getFileSize(uri: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Empty when the directory is absent. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents too; succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Copies every byte or rejects. The source can be any `SharedFile.uri`. Replaces the target. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Renames a file, replacing the target. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Removes a file, or a directory with its content; succeeds when nothing is there. */
  deletePath(uri: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  openReader(uri: string): Promise<RangeReader>;
  /** Creates or truncates the file. */
  openWriter(uri: string): Promise<ChunkWriter>;
}

/** Each method applies the EXIF orientation and treats transparent pixels as white. */
export interface ImageService {
  /** Writes a small picture whose short edge is at most `shortEdgePixels`. */
  createThumbnail(sourceUri: string, targetUri: string, shortEdgePixels: number): Promise<void>;
  recognizeText(imageUri: string): Promise<string>;
  decodeBarcodes(imageUri: string): Promise<Barcode[]>;
}

/** Page indexes start at 0. */
export interface PdfDocument {
  readonly pageCount: number;
  readPageText(pageIndex: number): Promise<string>;
  /** Writes the page as a JPEG on white, about 2,000 pixels on the long edge. */
  renderPage(pageIndex: number, targetUri: string): Promise<void>;
  close(): Promise<void>;
}

export interface PdfService {
  /** Rejects for a damaged file. */
  openDocument(uri: string): Promise<PdfDocument | 'locked'>;
}

export interface NetworkService {
  /** Makes no request. */
  isOnline(): Promise<boolean>;
  subscribeToOnlineState(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The transport under axios. It honours `redirect: 'manual'`, `credentials: 'omit'` and `signal`. */
  fetch: typeof fetch;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface PreferenceStore {
  getValue(key: string): string | null;
  setValue(key: string, value: string): void;
  clearValues(): void;
}

/** A cancelled picker returns no files. */
export interface PickerService {
  pickImages(): Promise<SharedFile[] | 'denied'>;
  pickFiles(): Promise<SharedFile[]>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** A file under the cache directory. The last segment of `uri` is the name that the recipient sees. */
export interface OutgoingFile {
  uri: string;
  mimeType: string | null;
}

export interface ExternalAppService {
  /** Opens the system share sheet with any number of files, text, or both. */
  shareContent(content: { files: OutgoingFile[]; text: string | null }): Promise<void>;
  openFile(file: OutgoingFile): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface ShareTargetService {
  /** The share extension's App Group directory on iOS; null elsewhere. */
  readonly inboxDirectory: string | null;
  /** True when a share started the app, so that only the overlay mounts. */
  hasLaunchShare(): boolean;
  /**
   * Calls `listener` once per share, as soon as it arrives; `share` resolves when its files are readable.
   * Shares that arrived earlier go to the first listener.
   */
  subscribeToShares(listener: (share: Promise<Share>) => void): Unsubscribe;
  returnToSourceApp(): void;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HardwareService {
  playHaptic(effect: HapticEffect): void;
  /** True raises the display to full brightness; false restores the user's setting. */
  setFullBrightness(isEnabled: boolean): Promise<void>;
  /** Android's Back. The newest listener is called first; returning true consumes the press. */
  subscribeToBackButton(listener: () => boolean): Unsubscribe;
}

export interface BackgroundService {
  /**
   * Sets what the system runs while the app is closed. Call it while the entry module is evaluated, because a
   * headless start mounts no component. `signal` aborts before the system withdraws the time.
   */
  registerTask(runTask: (signal: AbortSignal) => Promise<void>): void;
}

/** What core/ needs. It is enough to run without screens. */
export interface CoreServices {
  createUuid(): string;
  sqlite: SqliteService;
  files: FileService;
  images: ImageService;
  pdf: PdfService;
  network: NetworkService;
  secrets: SecretStore;
  preferences: PreferenceStore;
  shareTarget: Pick<ShareTargetService, 'inboxDirectory'>;
}

export interface Services extends CoreServices {
  shareTarget: ShareTargetService;
  pickers: PickerService;
  clipboard: ClipboardService;
  externalApps: ExternalAppService;
  hardware: HardwareService;
  background: BackgroundService;
  isScreenReaderEnabled(): Promise<boolean>;
}
