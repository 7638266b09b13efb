import type { Device, LifecycleState } from "@/platform/device";
import type { Unsubscribe } from "@/platform/subscription";

import { Emitter } from "./Emitter";

export class FakeDevice implements Device {
  languageTag = "en-US";
  appVersion = "1.0.0";
  textScale = 1;
  isScreenProtected = false;
  isSplashVisible = true;
  settingsOpenCount = 0;
  readonly haptics: string[] = [];
  private isOnline = true;
  private readonly lifecycle = new Emitter<LifecycleState>();
  private readonly connectivity = new Emitter<boolean>();

  getLanguageTag(): string {
    return this.languageTag;
  }

  onLifecycleChange(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.lifecycle.subscribe(listener);
  }

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.connectivity.subscribe(listener);
  }

  async protectScreen(): Promise<void> {
    this.isScreenProtected = true;
  }

  hideSplashScreen(): void {
    this.isSplashVisible = false;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  playHaptic(kind: string): void {
    this.haptics.push(kind);
  }

  setLifecycle(state: LifecycleState): void {
    this.lifecycle.emit(state);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivity.emit(isOnline);
  }
}
