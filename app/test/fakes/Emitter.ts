import type { Unsubscribe } from "@/platform/subscription";

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: Event): void {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
