import type { FakePlatform } from "../fakes/createFakePlatform";

type Method = (...parameters: unknown[]) => unknown;

/** Counts each file, key-value and SQL call as a step, and makes chosen steps throw. */
export class FaultInjector {
  hasFailed = false;
  private stepCount = 0;
  private shouldFail: (stepIndex: number) => boolean = () => false;

  /** Call before the app opens the database, so that its prepared statements are covered. */
  constructor({ databaseDriver, fileStore, keyValueStore }: FakePlatform) {
    this.intercept(fileStore, ["openReader"], (reader) =>
      this.intercept(reader, ["read"]),
    );
    this.intercept(fileStore, ["openWriter"], (writer) =>
      this.intercept(writer, ["write"]),
    );
    this.intercept(fileStore, ["move", "remove"]);
    this.intercept(keyValueStore, ["multiSet", "multiRemove", "removeItem"]);
    this.intercept(databaseDriver.connection, ["prepare"], (statement) =>
      this.intercept(statement, ["run", "all", "get"]),
    );
  }

  /** Restarts the count at 0. */
  failSteps(shouldFail: (stepIndex: number) => boolean): void {
    this.stepCount = 0;
    this.shouldFail = shouldFail;
  }

  private intercept(
    target: object,
    methodNames: string[],
    onResult?: (result: object) => void,
  ): void {
    const methods = target as Record<string, Method>;
    for (const name of methodNames) {
      const method = (methods[name] as Method).bind(target);
      methods[name] = (...parameters) => {
        this.countStep(name);
        const result = method(...parameters);
        onResult?.(result as object);
        return result;
      };
    }
  }

  private countStep(name: string): void {
    const stepIndex = this.stepCount++;
    if (!this.shouldFail(stepIndex)) return;
    this.hasFailed = true;
    throw new Error(`Injected failure of ${name} at step ${stepIndex}`);
  }
}
