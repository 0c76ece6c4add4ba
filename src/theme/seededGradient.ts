/** Stage-light colour pairs. White text has a contrast of at least 4.5 on every colour. */
export const SEEDED_GRADIENTS = [
  ['#B5179E', '#3A0CA3'],
  ['#0B7A9E', '#14237A'],
  ['#C2410C', '#6B1839'],
  ['#0F7F6B', '#0B3457'],
  ['#6D28D9', '#1E1B6B'],
  ['#C81E5B', '#4A1080'],
  ['#3F7D20', '#0C4A45'],
  ['#A16207', '#7A1E1E'],
  ['#2554D8', '#4B1490'],
] as const;

export function getSeededGradient(seed: string): readonly [string, string] {
  let hash = 0;
  for (const character of seed) {
    hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  }
  return SEEDED_GRADIENTS[hash % SEEDED_GRADIENTS.length] ?? SEEDED_GRADIENTS[0];
}
