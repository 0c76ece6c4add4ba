/** Formats a video's length as minutes and seconds: "1:30". */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
