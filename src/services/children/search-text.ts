/** Returns `text` in lower case, without accents or apostrophes: "Ng’ang’á" becomes "nganga". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʼ`]/g, '');
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s.,-]+/)
    .filter(Boolean);
}
