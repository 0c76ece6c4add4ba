import { darkColors, getPictureTint, lightColors, overlayColors, SEEDED_GRADIENTS } from '@/theme';

const TEXT_COLORS = ['text', 'secondaryText', 'primary', 'award', 'live', 'success', 'error'];
const BACKGROUNDS = ['background', 'card', 'fill'];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(background, translucentColor) {
  const opacity = parseInt(translucentColor.slice(7), 16) / 255;
  const digits = [1, 3, 5].map((offset) => {
    const [below, above] = [background, translucentColor].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(below + (above - below) * opacity)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${digits.join('')}`;
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (themeName, colors) => {
  const pairs = TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background]));

  it.each([
    ...pairs,
    ['onPrimary', 'primary'],
    ['onPrimary', 'live'],
    ['award', 'awardFill'],
    ['secondaryText', 'awardFill'],
  ])('%s on %s has a contrast of at least 4.9', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.9);
  });

  it.each(['#000000', '#FFFFFF', '#000020', '#200000', '#808000'])(
    'text keeps a contrast of at least 4.5 under the tint of a %s picture',
    (dominantColor) => {
      const tint = getPictureTint(dominantColor, themeName === 'dark');
      const background = blendColors(colors.background, tint);

      const contrasts = TEXT_COLORS.map((text) => calculateContrast(colors[text], background));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it.each(SEEDED_GRADIENTS.flat())('initials on %s have a contrast of at least 4.5', (color) => {
  expect(calculateContrast(overlayColors.text, color)).toBeGreaterThanOrEqual(4.5);
});
