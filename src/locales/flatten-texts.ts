export interface NestedTexts {
  [name: string]: string | NestedTexts;
}

/** Returns each text by its dotted key. */
export function flattenTexts(texts: NestedTexts, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : Object.entries(flattenTexts(value, `${prefix}${name}.`)),
    ),
  );
}
