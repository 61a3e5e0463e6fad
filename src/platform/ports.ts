/** What Muster needs from a device. Each entry point hands in its own versions. */

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Presence {
  isOnline(): Promise<boolean>;
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
}

export interface SignInBrowser {
  /** Builds the sign-in page's address, with a new PKCE verifier and `state`. */
  prepare(request: {
    authorizeUrl: string;
    clientId: string;
    scopes: readonly string[];
  }): Promise<{ url: string; state: string; verifier: string }>;
  /** Resolves to the callback address, or null when the player closes the browser. */
  open(url: string, options: { isPrivate: boolean }): Promise<string | null>;
  /** Callbacks that reach the app as links, including the one that launched it. */
  onCallback(listener: (url: string) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface LocalNotification {
  id: string;
  at: number;
  channelId: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  link: string;
}

export interface Notifier {
  nameChannels(channels: readonly { id: string; name: string }[]): Promise<void>;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  pendingIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Withdraws pending notifications and those already shown. */
  clearAll(): Promise<void>;
  /** Taps, including the one that launched the app. Each is reported once. */
  onOpened(listener: (link: string) => void): Unsubscribe;
}

export interface BackgroundRunner {
  /** Called once, at the entry's top level. The signal aborts when the system wants its time back. */
  define(task: (signal: AbortSignal) => Promise<void>): void;
  /** Asks to be run at most this often. Null stops it. */
  runEvery(minutes: number | null): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  pick(): Promise<PickedFile | null>;
  /** Writes a file piece by piece, then offers it through the system's share sheet. */
  share(
    file: { name: string; mimeType: string },
    fill: (write: (bytes: Uint8Array) => void) => Promise<void>
  ): Promise<void>;
  /** Deletes cached images, and copies of picked and shared files. */
  clearCaches(): Promise<void>;
}
