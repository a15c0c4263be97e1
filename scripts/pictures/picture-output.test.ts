import { readdirSync, readFileSync } from 'node:fs';

import { pictureMarkup } from '@/design-system/pictures/picture-markup.generated';

const CONTENT_DIRECTORY = 'server/content/pictures';

const appMarkup = Object.values(pictureMarkup);
const contentMarkup = readdirSync(CONTENT_DIRECTORY).map((fileName) =>
  readFileSync(`${CONTENT_DIRECTORY}/${fileName}`, 'utf8'),
);
const allMarkup = [...appMarkup, ...contentMarkup].join('');

test('the bundled pictures total at most 200 kB', () => {
  expect(appMarkup.join('').length).toBeLessThanOrEqual(200_000);
});

test('each content picture is at most 15 kB', () => {
  expect(Math.max(...contentMarkup.map((markup) => markup.length))).toBeLessThanOrEqual(15_000);
});

test('pictures use only basic shapes, which SvgXml draws on every platform', () => {
  expect(
    allMarkup.match(/<(?!\/|(svg|g|path|rect|circle|ellipse|text)\b)\w+| (style|class)=/g),
  ).toBeNull();
});

test('pictures contain no letters', () => {
  expect(allMarkup.match(/>[^<]*\p{L}[^<]*</gu)).toBeNull();
});
