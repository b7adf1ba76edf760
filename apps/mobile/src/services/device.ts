import type { Unsubscribe } from './subscription';

export interface Display {
  /** `true` lets the interface follow the phone's rotation; `false` locks it to portrait. */
  setLandscapeAllowed(isAllowed: boolean): void;
  setKeepAwake(isKeptAwake: boolean): void;
}

export interface Connectivity {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemSettings {
  openAppSettings(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
}
