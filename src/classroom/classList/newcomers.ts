import {cleanName, nameFault} from '../../utils/names';
import {isInitial, type ListedName} from './cells';

/** What the teacher changed about one pupil in the preview. */
export interface Amendment {
  name?: string;
  included?: boolean;
}

export interface Newcomer {
  /** Stays the same while other lines of the list are edited. */
  key: string;
  source: string;
  name: string;
  included: boolean;
  /** The device has a profile of this name, so by default none is added. */
  alreadyHere: boolean;
  /** Someone else in the list or on the device has the same first name. */
  hasNamesake: boolean;
  /** The name with the surname's initial, where the list gave a surname. */
  withInitial?: string;
  /** The name is too long, or somebody else has it. */
  faulty: boolean;
}

export function isSameName(one: string, other: string): boolean {
  return one.toLowerCase() === other.toLowerCase();
}

/** "Sam 2" and "Sam L." are both Sams. */
function withoutMark(name: string): string {
  return name.replace(/ (\d+|\p{L}|\p{L}{1,3}\.)$/u, '');
}

/** "Sam van Dijk" is "Sam D.". */
function initialled({firstName, surname}: ListedName): string | undefined {
  const initial = (/\p{Lu}/u.exec(surname) ?? /\p{L}/u.exec(surname))?.[0];
  return initial && `${firstName} ${initial.toUpperCase()}.`;
}

function freeName(wanted: string, taken: readonly string[]): string {
  const lower = new Set(taken.map(name => name.toLowerCase()));
  let name = wanted;
  for (let number = 2; lower.has(name.toLowerCase()); number++) {
    name = `${wanted} ${number}`;
  }
  return name;
}

/** Pairs each name on the device with one listed pupil at most, by initial where both have one. */
function alreadyAmong(
  listed: readonly ListedName[],
  namesHere: readonly string[],
): Set<ListedName> {
  const found = new Set<ListedName>();
  const hasInitial = (name: string) => / \p{L}\.$/u.test(name);
  for (const name of [
    ...namesHere.filter(hasInitial),
    ...namesHere.filter(each => !hasInitial(each)),
  ]) {
    const match = listed.find(pupil => {
      const marked = hasInitial(name) && initialled(pupil);
      return (
        !found.has(pupil) &&
        (marked
          ? isSameName(marked, name)
          : isSameName(pupil.firstName, withoutMark(name)))
      );
    });
    if (match) {
      found.add(match);
    }
  }
  return found;
}

/** The preview of a list: who is new to this device, each under a name of their own. */
export function newcomersIn(
  listed: readonly ListedName[],
  namesHere: readonly string[],
  amendments: Readonly<Record<string, Amendment>> = {},
): Newcomer[] {
  const firstNamesHere = namesHere.map(withoutMark);
  const present = alreadyAmong(listed, namesHere);
  const taken = [...namesHere];
  return listed.map((pupil): Newcomer => {
    const {firstName, surname, source} = pupil;
    const namesakes = listed.filter(other =>
      isSameName(other.firstName, firstName),
    );
    const here = firstNamesHere.filter(name =>
      isSameName(name, firstName),
    ).length;
    const twins = namesakes.filter(other => other.source === source);
    const key = `${twins.indexOf(pupil)} ${firstName} ${source}`;
    const amended = amendments[key] ?? {};
    const alreadyHere = present.has(pupil);
    const included = amended.included ?? !alreadyHere;
    const hasNamesake = namesakes.length + here > 1;

    const withInitial = initialled(pupil);
    // An initial is kept unasked only where the teacher wrote just that.
    const wanted =
      (hasNamesake && isInitial(surname) && withInitial) || firstName;
    const name = cleanName(
      amended.name ?? (included ? freeName(wanted, taken) : wanted),
    );
    const faulty =
      included &&
      (nameFault(name) !== undefined ||
        taken.some(other => isSameName(other, name)));
    if (included) {
      taken.push(name);
    }
    return {
      key,
      source,
      name,
      included,
      alreadyHere,
      hasNamesake,
      withInitial,
      faulty,
    };
  });
}

/** Renames each namesake whose surname's initial is enough to tell them apart. */
export function initialAmendments(
  newcomers: readonly Newcomer[],
): Record<string, Amendment> {
  const namesakes = newcomers.filter(
    ({included, hasNamesake}) => included && hasNamesake,
  );
  return Object.fromEntries(
    namesakes
      .filter(
        ({name, withInitial}) =>
          withInitial &&
          name.replace(/ \d+$/, '') === withoutMark(withInitial) &&
          namesakes.filter(other => other.withInitial === withInitial)
            .length === 1,
      )
      .map(({key, withInitial}) => [key, {name: withInitial, included: true}]),
  );
}
