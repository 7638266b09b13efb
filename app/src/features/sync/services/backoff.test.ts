import { createBackoff } from "./backoff";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function measureDelaySeconds(backoff: { schedule(): void }): number {
  const startMs = Date.now();
  backoff.schedule();
  jest.advanceTimersToNextTimer();
  return (Date.now() - startMs) / 1000;
}

it("doubles the delay up to 15 minutes", () => {
  const backoff = createBackoff(jest.fn());

  const delays = Array.from({ length: 10 }, () => measureDelaySeconds(backoff));

  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

it("runs the task once for several failures within one delay", () => {
  const task = jest.fn();
  const backoff = createBackoff(task);

  backoff.schedule();
  backoff.schedule();
  jest.runAllTimers();

  expect(task).toHaveBeenCalledTimes(1);
});

it("returns to the initial delay after a reset", () => {
  const backoff = createBackoff(jest.fn());
  measureDelaySeconds(backoff);
  backoff.schedule();

  backoff.reset();

  expect(measureDelaySeconds(backoff)).toBe(5);
});
