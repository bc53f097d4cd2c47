/**
 * Field names are most of a record's JSON, so a file gives the values alone, in
 * a layout's order. A field is a plain value (null), an object with a layout of
 * its own, or a list of such objects.
 */
export interface Layout {
  [field: string]: null | Layout | [Layout];
}

type Convert = (value: unknown, layout: Layout) => unknown;

function convertField(value: unknown, shape: Layout[string], convert: Convert) {
  if (!shape) {
    return value;
  }
  if (!Array.isArray(shape)) {
    return convert(value, shape);
  }
  return Array.isArray(value) && value.map(item => convert(item, shape[0]));
}

/** Fields that the layout does not list follow by name, so none is lost. */
export function pack(value: unknown, layout: Layout): unknown[] {
  const fields = value as Record<string, unknown>;
  const listed = Object.keys(layout).map(name =>
    convertField(fields[name], layout[name], pack),
  );
  const unlisted = Object.entries(fields).filter(
    ([name, field]) => !(name in layout) && field !== undefined,
  );
  return unlisted.length > 0
    ? [...listed, Object.fromEntries(unlisted)]
    : listed;
}

/** Takes anything: what it makes of damaged input fails the record's schema. */
export function unpack(
  packed: unknown,
  layout: Layout,
): Record<string, unknown> {
  const values: unknown[] = Array.isArray(packed) ? packed : [];
  const names = Object.keys(layout);
  const fields: Record<string, unknown> = {...(values[names.length] as object)};
  names.forEach((name, at) => {
    if (values[at] !== null && values[at] !== undefined) {
      fields[name] = convertField(values[at], layout[name], unpack);
    }
  });
  return fields;
}

export function plain(...names: string[]): Layout {
  return Object.fromEntries(names.map(name => [name, null]));
}
