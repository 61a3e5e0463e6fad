import type { AxiosInstance } from 'axios';
import type { Host } from '@/api/host';
import type { SqlConnection } from '@/db/connection';
import type { Clock } from '@/features/time';
import type {
  BackgroundRunner,
  Files,
  KeyValueStore,
  Notifier,
  Presence,
  SignInBrowser,
} from '@/platform/ports';

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  version: string;
  /** From registering the app with the game. Null in a build that was given none. */
  clientId: string | null;
  hosts: { esi: Host; sso: Host; killboard: Host; images: Host };
  http: AxiosInstance;
  clock: Clock;
  sqlite: {
    open(): Promise<SqlConnection>;
    /** Deletes the database file. Close its connection first. */
    erase(): Promise<void>;
  };
  /** The secure store: the only place for a token. */
  secrets: KeyValueStore;
  preferences: KeyValueStore;
  randomUuid(): string;
  presence: Presence;
  signInBrowser: SignInBrowser;
  notifier: Notifier;
  backgroundRunner: BackgroundRunner;
  files: Files;
}
