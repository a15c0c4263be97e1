export { readKulaTape } from './read-kula-tape';
export { hasStandardNumerals, readStandardTape } from './read-standard-tape';
export type { Point, RecognizedWord, TapeReading } from './tape-reading';
