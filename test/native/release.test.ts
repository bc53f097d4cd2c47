import {collectCredits} from '../../scripts/phones/credits';
import {
  MAX_ASSET_BYTES,
  MAX_BUNDLE_BYTES,
  shipmentFaults,
} from '../../scripts/phones/rules';
import licences from '../../src/config/licences.json';

const sound = {
  sources: ['index.ts', 'src/test/a.ts', 'node_modules/react/dev/index.js'],
  bundleBytes: MAX_BUNDLE_BYTES,
  assetBytes: MAX_ASSET_BYTES,
};
const adding = (source: string) => ({sources: [...sound.sources, source]});
const faults = (change: object) =>
  shipmentFaults({...sound, ...change}, ['react']);

it('passes a release that is exactly at its limits', () => {
  expect(faults({})).toEqual([]);
});

it.each([
  [adding('dev/sample/index.ts'), 'dev/sample/index.ts must not ship'],
  [adding('test/setup.ts'), 'test/setup.ts must not ship'],
  [adding('node_modules/react/node_modules/@a/b/c.js'), '@a/b ships'],
  [{sources: ['../elsewhere/index.ts']}, 'does not list index.ts'],
  [{bundleBytes: 4_600_000}, '4.60 MB is over 4.50 MB'],
  [{assetBytes: 3_100_000}, '3.10 MB is over 3.00 MB'],
])('fails a release with %j', (change, message) => {
  expect(faults(change)).toEqual([expect.stringContaining(message)]);
});

it('shows the current licences (`npm run licences` renews them)', () => {
  expect(licences).toEqual(collectCredits());
});

it('gives the terms of every licence, not only its name', () => {
  const bare = licences.works.filter(
    ({text}) =>
      !text.some(index => /warrant/i.test(licences.paragraphs[index])),
  );
  expect(bare).toEqual([]);
});
