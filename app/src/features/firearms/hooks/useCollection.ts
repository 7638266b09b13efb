import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

import type { Collection } from "../domain/collection";

export function useCollection(): Collection {
  return useStore(useServices().collection.store);
}
