import * as v from 'valibot';
import {cornersOf, PIECE_SET, type Point} from '../../src/tangram/pieces';
import {
  PIECE_KINDS,
  TangramSchema,
  type Placement,
  type Tangram,
} from '../../src/types/tangram';
import {gapShows, piecesOverlap, piecesTouch, silhouetteKey} from './geometry';

/** About four points on the smallest board: any thinner looks like a crack. */
const NARROWEST_GAP = 0.1;
const KEBAB_CASE = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function labelOf(targets: readonly Placement[], index: number): string {
  return `${targets[index].piece} (target ${index + 1})`;
}

function pairsWhere(
  targets: readonly Placement[],
  holds: (a: Point[], b: Point[], figure: Point[][]) => boolean,
): string[] {
  const figure = targets.map(cornersOf);
  return figure.flatMap((a, i) =>
    figure.flatMap((b, j) =>
      i < j && holds(a, b, figure)
        ? [`${labelOf(targets, i)} and ${labelOf(targets, j)}`]
        : [],
    ),
  );
}

function pieceSetFaults(targets: readonly Placement[]): string[] {
  return PIECE_KINDS.flatMap(kind => {
    const wanted = PIECE_SET.filter(piece => piece === kind).length;
    const found = targets.filter(({piece}) => piece === kind).length;
    return found === wanted ? [] : [`needs ${wanted} ${kind} but has ${found}`];
  });
}

function connectionFaults(targets: readonly Placement[]): string[] {
  const figure = targets.map(cornersOf);
  const reached = [figure[0]];
  for (const piece of reached) {
    reached.push(
      ...figure.filter(
        other => !reached.includes(other) && piecesTouch(piece, other),
      ),
    );
  }
  const strays = figure.flatMap((piece, i) =>
    reached.includes(piece) ? [] : [labelOf(targets, i)],
  );
  return strays.length === 0
    ? []
    : [
        `is not connected: nothing joins ${labelOf(targets, 0)} to ${strays.join(', ')}`,
      ];
}

/** Why `figure` is not a tangram. Holes and parts that meet at a point are valid. */
export function tangramFaults(figure: unknown): string[] {
  const parsed = v.safeParse(TangramSchema, figure);
  if (!parsed.success) {
    return parsed.issues.map(
      issue => `${v.getDotPath(issue) ?? 'figure'}: ${issue.message}`,
    );
  }
  const {targets} = parsed.output;
  return [
    ...pieceSetFaults(targets),
    ...pairsWhere(targets, piecesOverlap).map(pair => `${pair} overlap`),
    ...connectionFaults(targets),
  ];
}

function hairlineFaults(targets: readonly Placement[]): string[] {
  return pairsWhere(
    targets,
    (a, b, figure) =>
      !piecesTouch(a, b) &&
      (gapShows(a, b, figure, NARROWEST_GAP) ||
        gapShows(b, a, figure, NARROWEST_GAP)),
  ).map(pair => `hairline gap between ${pair}`);
}

/** The stricter rules for bundled figures. Each fault starts with the figure's id. */
export function catalogueFaults(figures: readonly Tangram[]): string[] {
  const owners = new Map<string, string>();

  function repeats({id, name, targets}: Tangram): string[] {
    return Object.entries({
      id,
      name: name.trim().toLowerCase(),
      silhouette: silhouetteKey(targets),
    }).flatMap(([trait, value]) => {
      const owner = owners.get(`${trait} ${value}`);
      owners.set(`${trait} ${value}`, owner ?? id);
      return owner ? [`has the same ${trait} as ${owner}`] : [];
    });
  }

  return figures.flatMap(figure => {
    const faults = tangramFaults(figure);
    if (faults.length === 0) {
      faults.push(
        ...(KEBAB_CASE.test(figure.id) ? [] : ['needs a kebab-case id']),
        ...(figure.name.trim() ? [] : ['needs a name']),
        ...hairlineFaults(figure.targets),
        ...repeats(figure),
      );
    }
    return faults.map(fault => `${figure.id}: ${fault}`);
  });
}
