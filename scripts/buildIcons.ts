import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { palette } from '@/design/tokens';
import { chromiumPath } from '~/dev/node/chromium';

interface Artwork {
  name: string;
  size: number;
  /** The share of the picture's width that the mark takes. */
  scale: number;
  hasSky?: boolean;
  isWhite?: boolean;
}

const BRAND = path.join(__dirname, '../assets/brand');
const SKY = `radial-gradient(circle at 50% 28%, ${palette.selection}, ${palette.skyTop} 48%, ${palette.sky})`;

// Android may crop an adaptive icon to a circle 61% of its width, hence the small marks.
const ARTWORKS: Artwork[] = [
  { name: 'icon', size: 1024, scale: 0.66, hasSky: true },
  { name: 'adaptive-foreground', size: 1024, scale: 0.44 },
  { name: 'adaptive-monochrome', size: 1024, scale: 0.44, isWhite: true },
  { name: 'splash', size: 1024, scale: 0.7 },
  { name: 'notification', size: 96, scale: 0.92, isWhite: true },
  { name: 'favicon', size: 64, scale: 0.84, hasSky: true },
];

function pageFor(mark: string, { scale, hasSky, isWhite }: Artwork): string {
  return `<!doctype html><style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${hasSky ? SKY : 'none'} }
    svg { width: ${scale * 100}vw; filter: ${isWhite ? 'brightness(0) invert(1)' : 'none'} }
  </style>${mark}`;
}

async function buildIcons() {
  const mark = await readFile(path.join(BRAND, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const artwork of ARTWORKS) {
      await page.setViewportSize({ width: artwork.size, height: artwork.size });
      await page.setContent(pageFor(mark, artwork));
      await page.screenshot({
        path: path.join(BRAND, `${artwork.name}.png`),
        omitBackground: !artwork.hasSky,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
