/** Formats as HH:mm:ss, rounding up so that zero means the end. A 25-hour day can exceed 24:00:00. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  return [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
