import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

export function useIsUnlocked(): boolean {
  return useStore(
    useServices().lock.store,
    ({ status }) => status === "unlocked",
  );
}
