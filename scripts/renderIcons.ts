// Renders the launcher icons and the splash image in assets/ from the luggage tag.
import sharp from 'sharp';
import { LUGGAGE_TAG } from '../constants/brand';
import { PALETTES, TAG_COLOR_PAIRS } from '../constants/theme';

const ICON_PIXELS = 1024;
const { accent, chip, paper } = PALETTES.light;

interface IconOptions {
  /** The tag's size as a fraction of the canvas. Android masks an adaptive icon to its central 61%. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

const ICONS: Record<string, IconOptions> = {
  'icon.png': { scale: 0.86, background: chip },
  'adaptive-icon.png': { scale: 0.58 },
  'monochrome-icon.png': { scale: 0.58, isMonochrome: true },
  'splash-icon.png': { scale: 0.9 },
};

function createIconSvg({ scale, background, isMonochrome }: IconOptions): string {
  const { size, transform, bodyPath, eyelet, stringPath, addressLinesPath } = LUGGAGE_TAG;
  const margin = (size / scale - size) / 2;
  const eyeletCenter = `cx="${eyelet.cx}" cy="${eyelet.cy}"`;
  const drawLines = (color: string): string =>
    `<path d="${addressLinesPath}" stroke="${color}" stroke-width="5.5"/>`;
  const details = `<circle ${eyeletCenter} r="${eyelet.r + 2}" fill="${paper}"/>${drawLines(paper)}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_PIXELS}" height="${ICON_PIXELS}"
      viewBox="${-margin} ${-margin} ${size / scale} ${size / scale}" fill="none" stroke-linecap="round">
    <g transform="${transform}">
      <mask id="cutouts">
        <path d="${bodyPath}" fill="white"/>
        <circle ${eyeletCenter} r="${eyelet.r - 1.5}" fill="black"/>
        ${isMonochrome ? drawLines('black') : ''}
      </mask>
      <g mask="url(#cutouts)"><path d="${bodyPath}" fill="${accent}"/>${isMonochrome ? '' : details}</g>
      <path d="${stringPath}" stroke="${background ? TAG_COLOR_PAIRS.light.peach.text : PALETTES.light.accentText}" stroke-width="3"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const [fileName, options] of Object.entries(ICONS)) {
    await sharp(Buffer.from(createIconSvg(options)))
      .flatten(options.background ? { background: options.background } : false)
      .png({ compressionLevel: 9 })
      .toFile(`assets/${fileName}`);
  }
}

void renderIcons();
