import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

import type { CalendarDate } from "../dates/calendarDate";

export function useToday(): CalendarDate {
  return useStore(useServices().today.store);
}
