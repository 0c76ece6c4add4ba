const WIDTH = 900;
const HEIGHT = 1200;

/** A stage lit in `hue` (0 to 360), or a daylight landscape. */
export type SampleScene = { type: 'stage'; hue: number } | { type: 'landscape' };

type RandomSource = (min: number, max: number) => number;

/** A Lehmer generator, so that a seed always gives the same picture and the same checksum. */
function createRandomSource(seed: string): RandomSource {
  const modulus = 2_147_483_647;
  let state = [...seed].reduce((hash, letter) => (hash * 131 + letter.charCodeAt(0)) % modulus, 7);
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return Math.round(min + (state / modulus) * (max - min));
  };
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawCrowd(getRandom: RandomSource, top: number, color: string): string {
  const people = repeatShape(13, (index) => {
    const x = index * 75 + getRandom(-20, 20);
    const y = top + getRandom(-25, 25);
    const arm = `<path d="M${x + 35} ${y + 70}l${getRandom(-25, 35)} -165" stroke-width="17"/>`;
    const hasRaisedArm = getRandom(0, 3) === 0;
    return `<circle cx="${x}" cy="${y}" r="29"/><rect x="${x - 55}" y="${y + 30}" width="110" height="400" rx="45"/>${hasRaisedArm ? arm : ''}`;
  });
  return `<g fill="${color}" stroke="${color}" stroke-linecap="round">${people}</g>`;
}

function drawStage(getRandom: RandomSource, hue: number): string {
  const beams = repeatShape(7, (index) => {
    const x = 60 + index * 130 + getRandom(-30, 30);
    const y = getRandom(170, 250);
    const beamHue = hue + getRandom(-45, 45);
    const gradient = defineGradient(
      `beam${index}`,
      `hsla(${beamHue},100%,82%,.9)`,
      `hsla(${beamHue},100%,55%,.12)`,
    );
    return `${gradient}<path d="M${x} ${y}L${getRandom(-100, 800)} 1000h${getRandom(140, 260)}z" fill="url(#beam${index})"/><circle cx="${x}" cy="${y}" r="11" fill="#fff"/>`;
  });
  return [
    defineGradient('haze', `hsl(${hue},80%,6%)`, `hsl(${hue},85%,46%)`),
    '<rect width="100%" height="100%" fill="url(#haze)"/>',
    beams,
    drawCrowd(getRandom, 850, `hsl(${hue},60%,11%)`),
    drawCrowd(getRandom, 950, '#05060a'),
  ].join('');
}

function drawLandscape(getRandom: RandomSource): string {
  const groundHue = getRandom(40, 190);
  const hills = repeatShape(3, (index) => {
    const y = 640 + index * 150;
    return `<path d="M0 ${y}C300 ${y + getRandom(-220, 90)} 600 ${y + getRandom(-220, 90)} ${WIDTH} ${y}V${HEIGHT}H0z" fill="hsl(${groundHue},32%,${58 - index * 13}%)"/>`;
  });
  return [
    defineGradient('sky', `hsl(${getRandom(195, 220)},70%,66%)`, 'hsl(35,90%,88%)'),
    '<rect width="100%" height="100%" fill="url(#sky)"/>',
    `<circle cx="${getRandom(150, 750)}" cy="${getRandom(280, 480)}" r="70" fill="#fff8e0"/>`,
    hills,
  ].join('');
}

/** Returns an SVG data URI that differs for every `seed`. */
export function drawSamplePicture(
  seed: string,
  scene: SampleScene = { type: 'stage', hue: 280 },
): string {
  const getRandom = createRandomSource(seed);
  const shapes =
    scene.type === 'stage' ? drawStage(getRandom, scene.hue) : drawLandscape(getRandom);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
