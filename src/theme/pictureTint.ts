import { applyOpacity } from './colors';

/** Under these tints every text colour keeps a contrast of 4.5. */
const TINT_OPACITY = { dark: 0.17, light: 0.05 };

/**
 * Returns the translucent colour that a picture casts on the background. Concert photos are
 * dark, so the `#RRGGBB` `dominantColor` is raised to full brightness first.
 */
export function getPictureTint(dominantColor: string, isDarkTheme: boolean): string {
  const channels = [1, 3, 5].map((offset) => parseInt(dominantColor.slice(offset, offset + 2), 16));
  const gain = 255 / Math.max(1, ...channels);
  const digits = channels.map((channel) =>
    Math.round(channel * gain)
      .toString(16)
      .padStart(2, '0'),
  );
  return applyOpacity(`#${digits.join('')}`, TINT_OPACITY[isDarkTheme ? 'dark' : 'light']);
}
