/** Returns the JSON of an object from the JSON of each field. Null and undefined omit a field. */
export function joinJsonFields(jsonByName: Record<string, string | null | undefined>): string {
  // Unlike `Array.join`, concatenation does not copy the texts.
  let fields = '';
  for (const [name, json] of Object.entries(jsonByName)) {
    if (json) fields += `${fields && ','}${JSON.stringify(name)}:${json}`;
  }
  return `{${fields}}`;
}
