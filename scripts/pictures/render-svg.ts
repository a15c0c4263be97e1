import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { optimize } from 'svgo';

/** Renders a `Scene` element to minified SVG markup. */
export function renderSvg(scene: ReactElement): string {
  return optimize(renderToStaticMarkup(scene), {
    multipass: true,
    floatPrecision: 2,
    plugins: ['preset-default'],
  }).data;
}
