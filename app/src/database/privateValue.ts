import { eq } from "drizzle-orm";
import type { ZodType } from "zod";

import type { Database } from "@/platform/databaseDriver";

import { privateValues } from "./schema";

export interface PrivateValue<Value> {
  /** Null when the value is absent or does not match the schema. */
  get(): Value | null;
  set(value: Value): void;
  remove(): void;
}

/** One JSON value in the encrypted database. */
export function createPrivateValue<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): PrivateValue<Value> {
  const matchesKey = eq(privateValues.key, key);
  return {
    get() {
      const [row] = database
        .select()
        .from(privateValues)
        .where(matchesKey)
        .all();
      return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null;
    },
    set(value) {
      const json = JSON.stringify(value);
      database
        .insert(privateValues)
        .values({ key, json })
        .onConflictDoUpdate({ target: privateValues.key, set: { json } })
        .run();
    },
    remove() {
      database.delete(privateValues).where(matchesKey).run();
    },
  };
}
