import type { TFunction } from "i18next";

import type { FirearmFields } from "./firearm";

/** "Taurus G3", or the type when make and model are empty. */
export function getFirearmName(
  t: TFunction,
  { make, model, type }: FirearmFields,
): string {
  return `${make} ${model}`.trim() || t(`firearms.types.${type}`);
}
