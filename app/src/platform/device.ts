import type { Unsubscribe } from "./subscription";

export type LifecycleState = "active" | "inactive" | "background";

export interface Device {
  /** BCP 47, such as `pt-BR`. */
  getLanguageTag(): string;
  readonly appVersion: string;
  /** Applied on top of the system's font scale; 1 on a phone. */
  readonly textScale: number;
  onLifecycleChange(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Reports the current state, then each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Keeps the app's content out of the app switcher. */
  protectScreen(): Promise<void>;
  hideSplashScreen(): void;
  openSettings(): Promise<void>;
  playHaptic(kind: "tap" | "success" | "error"): void;
}
