/** Colours that tell children and villages apart. None is green, yellow or red. */
export const identityColors = {
  backgrounds: [
    '#8FCBFF',
    '#C7A6F5',
    '#FFB8DD',
    '#EBDCC3',
    '#5B8DEF',
    '#B9C3D1',
    '#D67FD0',
    '#D9F1FF',
  ],
  clothing: ['#303A8C', '#7B2FA8', '#0B6FB8', '#B52A86', '#33415C'],
  skin: ['#7A4A2E', '#8D5836', '#9E6841', '#B07A50'],
  hair: '#1F140F',
} as const;
