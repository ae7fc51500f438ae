interface Duration {
  hours: number;
  minutes: number;
  seconds: number;
}

export function durationOf(totalSeconds: number): Duration {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** "04:12", and "1:04:12" from an hour on. */
export function clockOf(totalSeconds: number): string {
  const { hours, minutes, seconds } = durationOf(totalSeconds);
  const clock = [minutes, seconds].map(part => String(part).padStart(2, '0')).join(':');

  return hours > 0 ? `${hours}:${clock}` : clock;
}
