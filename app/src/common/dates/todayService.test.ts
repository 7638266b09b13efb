import { createPlatform } from "../../../test/support/phone";

import { createTodayService } from "./todayService";

afterEach(() => jest.useRealTimers());

test("the date changes at local midnight while the app is open", () => {
  jest.useFakeTimers();
  const platform = createPlatform();
  platform.clock.setTime("2027-01-10T23:59");
  const today = createTodayService(platform);
  today.start();

  jest.advanceTimersByTime(60_000);

  expect(today.store.getState()).toBe("2027-01-11");
});
