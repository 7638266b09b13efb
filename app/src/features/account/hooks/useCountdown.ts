import { useEffect, useState } from "react";

import { useServices } from "@/app/ServicesContext";

interface Countdown {
  secondsLeft: number;
  restart: () => void;
}

/** Starts at mount. It reads the clock, because timers stop while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices().platform;
  const [startMs, setStartMs] = useState(() => clock.getEpochMs());
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.abs(clock.getEpochMs() - startMs) / 1000;
      setSecondsLeft(Math.max(0, Math.round(durationSeconds - elapsedSeconds)));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, isRunning, startMs]);

  function restart(): void {
    setStartMs(clock.getEpochMs());
    setSecondsLeft(durationSeconds);
  }

  return { secondsLeft, restart };
}
