import {SCENES} from '../../src/config/scenes';
import {TEAM_COLORS} from '../../src/config/teams';
import {COLORS} from '../../src/config/tokens';

const AA = 4.5;

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function unreadable(texts, grounds) {
  return texts.flatMap(text =>
    grounds.flatMap(ground => {
      const [dark, light] = [text, ground].map(luminance).sort((a, b) => a - b);
      const ratio = (light + 0.05) / (dark + 0.05);
      return ratio >= AA ? [] : `${text} on ${ground}: ${ratio.toFixed(2)}`;
    }),
  );
}

test.each(Object.entries(SCENES))(
  'light text meets WCAG AA all over %s',
  (_, scene) => {
    const scenery = [scene.drifting, scene.far, scene.near].flatMap(
      ({lit, shaded}) => [lit, shaded],
    );
    expect(
      unreadable(
        [COLORS.white, COLORS.mist],
        [...scene.sky, ...scenery, scene.ground],
      ),
    ).toEqual([]);
  },
);

test('every ink meets WCAG AA on paper', () => {
  const {ink, inkSoft, violet, leaf, ocean, berry, amber} = COLORS;
  expect(
    unreadable(
      [ink, inkSoft, violet, leaf, ocean, berry, amber],
      [COLORS.paper, COLORS.paperShade],
    ),
  ).toEqual([]);
});

test('ink meets WCAG AA on every button and team colour', () => {
  const {sun, mint, sky, coral, lilac} = COLORS;
  expect(
    unreadable(
      [COLORS.ink],
      [sun, mint, sky, coral, lilac, ...Object.values(TEAM_COLORS)],
    ),
  ).toEqual([]);
});
