import { createStore, type StoreApi } from "zustand/vanilla";

import type { Platform } from "@/platform/platform";
import type { Unsubscribe } from "@/platform/subscription";

import {
  addDays,
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from "./calendarDate";

export interface TodayService {
  store: StoreApi<CalendarDate>;
  /** Updates the date at local midnight and on foreground. */
  start(): Unsubscribe;
}

export function createTodayService({
  clock,
  device,
}: Pick<Platform, "clock" | "device">): TodayService {
  const getToday = () => toCalendarDate(clock.getEpochMs());
  const store = createStore(getToday);
  let midnightTimer: ReturnType<typeof setTimeout>;

  function refreshToday(): void {
    clearTimeout(midnightTimer);
    const today = getToday();
    store.setState(today);
    const midnightMs = toLocalTime(addDays(today, 1)).getTime();
    midnightTimer = setTimeout(refreshToday, midnightMs - clock.getEpochMs());
  }

  return {
    store,
    start() {
      refreshToday();
      const unsubscribe = device.onLifecycleChange((state) => {
        if (state === "active") refreshToday();
      });
      return () => {
        unsubscribe();
        clearTimeout(midnightTimer);
      };
    },
  };
}
