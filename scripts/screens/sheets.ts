import {basename} from 'node:path';
import sharp from 'sharp';

const SHEET = {width: 2300, height: 1500};
const WIDEST_SHOT = 560;
const CAPTION = 26;
const GAP = 12;

/** Lays shots of one size on numbered sheets, each under its name. */
export async function writeSheets(
  shots: string[],
  prefix: string,
): Promise<void> {
  const first = await sharp(shots[0]).metadata();
  const width = Math.min(first.width, WIDEST_SHOT);
  const cell = {
    width: width + GAP,
    height: Math.round((first.height * width) / first.width) + CAPTION + GAP,
  };
  const columns = Math.floor(SHEET.width / cell.width);
  const perSheet = columns * Math.round(SHEET.height / cell.height);
  for (let sheet = 0; sheet * perSheet < shots.length; sheet++) {
    const paths = shots.slice(sheet * perSheet, (sheet + 1) * perSheet);
    const layers = await Promise.all(
      paths.map(async (path, index) => {
        const left = GAP + (index % columns) * cell.width;
        const top = Math.floor(index / columns) * cell.height;
        const caption = `<svg width="${width}" height="${CAPTION}">
          <text y="20" font-family="sans-serif" font-size="17">${basename(path, '.png')}</text>
        </svg>`;
        const shot = await sharp(path).resize(width).toBuffer();
        return [
          {input: Buffer.from(caption), left, top},
          {input: shot, left, top: top + CAPTION},
        ];
      }),
    );
    await sharp({
      create: {
        width: GAP + Math.min(columns, paths.length) * cell.width,
        height: Math.ceil(paths.length / columns) * cell.height,
        channels: 3,
        background: 'white',
      },
    })
      .composite(layers.flat())
      .toFile(`${prefix}-${sheet + 1}.png`);
  }
}
