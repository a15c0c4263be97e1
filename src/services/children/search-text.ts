/** Splits `text` into lower-case words without accents or apostrophes: "Ng’ang’á" is "nganga". */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʼ`]/g, '')
    .split(/[\s.,-]+/)
    .filter(Boolean);
}
