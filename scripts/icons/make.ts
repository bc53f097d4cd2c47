import sharp from 'sharp';
import {ANDROID_RES, IOS_IMAGES, save} from '../phones/resources';
import {colorCat, picture, sky, stencilCat} from './cat';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** A launcher may crop an adaptive icon to the middle 66 of its 108 dp. */
const ADAPTIVE_SAFE_ZONE = 62 / 108;

const LAUNCH_POINTS = 180;

const rounded = picture(sky(22), colorCat(1));
const launch = picture(colorCat(1));

const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, rounded],
  ['mipmap', 'ic_launcher_round', 48, picture(sky(50), colorCat(0.86))],
  [
    'mipmap',
    'ic_launcher_foreground',
    108,
    picture(colorCat(ADAPTIVE_SAFE_ZONE)),
  ],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    picture(stencilCat(ADAPTIVE_SAFE_ZONE)),
  ],
  ['drawable', 'launch_cat', LAUNCH_POINTS, launch],
] as const;

const render = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels).png({compressionLevel: 9});

async function main(): Promise<void> {
  save('assets/icon.svg', rounded);
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [kind, name, dp, svg] of ANDROID_IMAGES) {
      save(
        `${ANDROID_RES}/${kind}-${density}/${name}.png`,
        await render(svg, dp * scale).toBuffer(),
      );
    }
  }
  // The App Store refuses an icon that has an alpha channel.
  save(
    `${IOS_IMAGES}/AppIcon.appiconset/icon.png`,
    await render(picture(sky(), colorCat(1)), 1024)
      .removeAlpha()
      .toBuffer(),
  );
  for (const scale of [2, 3]) {
    save(
      `${IOS_IMAGES}/LaunchCat.imageset/cat@${scale}x.png`,
      await render(launch, LAUNCH_POINTS * scale).toBuffer(),
    );
  }
}

void main();
