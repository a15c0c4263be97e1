/** 32-bit FNV-1a. */
function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}

/** Returns a function whose successive picks are determined by `seed`. */
export function createSeededPicker(seed: string): <Option>(options: readonly Option[]) => Option {
  // The low bits of FNV-1a depend only on the low bits of the input.
  let remainder = hashString(seed) >>> 8;
  return <Option>(options: readonly Option[]) => {
    const option = options[remainder % options.length] as Option;
    remainder = Math.floor(remainder / options.length);
    return option;
  };
}
