/**
 * How a file shortens a value. `unpack` takes anything: what it makes of
 * damaged input fails the record's schema.
 */
export interface Packing<T = unknown> {
  pack(value: unknown): unknown;
  unpack(packed: unknown): T;
}

type Fields = Record<string, unknown>;
export type Layout = Packing<Fields>;

const AS_IS: Packing = {pack: value => value, unpack: packed => packed};

export function plain(...names: string[]): Record<string, Packing> {
  return Object.fromEntries(names.map(name => [name, AS_IS]));
}

/** A value's place in the list. Any other is written, and read, as it is. */
export function numbered(...values: (string | boolean)[]): Packing {
  return {
    pack(value) {
      const place = values.findIndex(each => each === value);
      return place < 0 ? value : place;
    },
    unpack: packed =>
      typeof packed === 'number' ? (values[packed] ?? packed) : packed,
  };
}

/** Milliseconds since 1970, unless that would not give the same text back. */
export const STAMP: Packing = {
  pack(stamp) {
    const time = new Date(stamp as string);
    return time.toJSON() === stamp ? time.getTime() : stamp;
  },
  unpack: packed =>
    typeof packed === 'number' ? new Date(packed).toJSON() : packed,
};

export function listOf(item: Packing): Packing {
  return {
    pack: items => (items as unknown[]).map(item.pack),
    unpack: packed => Array.isArray(packed) && packed.map(item.unpack),
  };
}

/**
 * Field names are most of a record's JSON, so a file gives the values alone, in
 * this order. Fields that are not listed follow by name, so none is lost.
 */
export function layout(listed: Record<string, Packing>): Layout {
  const names = Object.keys(listed);
  return {
    pack(value) {
      const fields = value as Fields;
      const values = names.map(name =>
        fields[name] === undefined ? null : listed[name].pack(fields[name]),
      );
      const others = Object.keys(fields)
        .filter(name => !(name in listed) && fields[name] !== undefined)
        .map(name => [name, fields[name]]);
      return others.length > 0
        ? [...values, Object.fromEntries(others)]
        : values;
    },
    unpack(packed) {
      const values: unknown[] = Array.isArray(packed) ? packed : [];
      const fields: Fields = {...(values[names.length] as object)};
      names.forEach((name, at) => {
        if (values[at] !== null && values[at] !== undefined) {
          fields[name] = listed[name].unpack(values[at]);
        }
      });
      return fields;
    },
  };
}
