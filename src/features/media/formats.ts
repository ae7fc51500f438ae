const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "48 KB" or "2.4 MB". */
export function formatBytes(bytes: number): string {
  return bytes < MEGABYTE
    ? `${Math.ceil(bytes / KILOBYTE)} KB`
    : `${Number((bytes / MEGABYTE).toFixed(1))} MB`;
}

/** "0:24" or "12:05". */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);

  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
