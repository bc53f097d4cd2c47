export const MAX_BUNDLE_BYTES = 4_500_000;
export const MAX_ASSET_BYTES = 3_000_000;

export const megabytes = (bytes: number): string =>
  `${(bytes / 1e6).toFixed(2)} MB`;

/** What goes into one platform's release. */
export interface Shipment {
  /** Every file in the bundle, relative to the project. */
  sources: string[];
  bundleBytes: number;
  assetBytes: number;
}

const PREVIEW_ONLY =
  /^(dev|test|scripts|node_modules\/(react-native-web|react-dom))\//;

function packagesIn(sources: string[]): string[] {
  const names = sources.flatMap(
    source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  return [...new Set(names)];
}

export function shipmentFaults(
  {sources, bundleBytes, assetBytes}: Shipment,
  credited: string[],
): string[] {
  const over = (what: string, bytes: number, limit: number) =>
    bytes > limit
      ? [`${what}: ${megabytes(bytes)} is over ${megabytes(limit)}.`]
      : [];
  return [
    ...(sources.includes('index.ts')
      ? []
      : ['The source map does not list index.ts, so it proves nothing.']),
    ...sources
      .filter(source => PREVIEW_ONLY.test(source))
      .map(source => `${source} must not ship.`),
    ...packagesIn(sources)
      .filter(name => !credited.includes(name))
      .map(name => `${name} ships, but scripts/phones/credits.ts omits it.`),
    ...over('Bundle', bundleBytes, MAX_BUNDLE_BYTES),
    ...over('Fonts, sounds and images', assetBytes, MAX_ASSET_BYTES),
  ];
}
