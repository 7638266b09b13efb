import type { PreviewApp } from "../browser/PreviewApp";
import type { PreviewQuery } from "../preview/options";

/** One screen in one state. Each `*.scenes.ts` file in this directory exports `scenes`. */
export interface Scene {
  /** Names the picture. */
  name: string;
  /** `data` is `typical` unless it is given. */
  query?: Omit<PreviewQuery, "language" | "textScale" | "api">;
  /** Leaves the app at the lock screen. */
  isLocked?: boolean;
  /** Points the app at a temporary API with the sample clubs, whose address is `app.apiUrl`. */
  needsApi?: boolean;
  /** Brings the app to the state, finding controls through `app.t` so that it works in each language. */
  arrange?(app: PreviewApp): Promise<unknown>;
}
