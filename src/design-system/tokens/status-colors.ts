import { palette } from './palette';

/** These three colours encode nutrition status. No other part of the interface may use them. */
export type StatusColorName = 'green' | 'yellow' | 'red';

export interface StatusColor {
  fill: string;
  onFill: string;
  /** Stroke or text colour on the page and card backgrounds. */
  outline: string;
  /** Background band of a chart. */
  band: string;
}

export type StatusColors = Record<StatusColorName, StatusColor>;

const { green, yellow, red, paper, white } = palette;

export const lightStatusColors: StatusColors = {
  green: { fill: green[500], onFill: paper[950], outline: green[700], band: green[100] },
  yellow: { fill: yellow[500], onFill: paper[950], outline: yellow[800], band: yellow[100] },
  red: { fill: red[500], onFill: white, outline: red[700], band: red[300] },
};

export const darkStatusColors: StatusColors = {
  green: { ...lightStatusColors.green, outline: green[300], band: green[800] },
  yellow: { ...lightStatusColors.yellow, outline: yellow[500], band: yellow[700] },
  red: { ...lightStatusColors.red, outline: red[200], band: red[900] },
};
