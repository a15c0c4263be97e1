import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Picture, type PictureName } from './picture';
import { pictureMarkup } from './picture-markup.generated';

test.each(Object.keys(pictureMarkup) as PictureName[])('draws %s', (name) => {
  render(<Picture name={name} size={64} />);

  expect(screen.UNSAFE_queryAllByType(Path)).not.toHaveLength(0);
});

test('is hidden from screen readers', () => {
  render(<Picture name="girl" size={64} />);

  expect(screen.queryByTestId('picture-girl')).toBeNull();
  expect(screen.getByTestId('picture-girl', { includeHiddenElements: true })).toBeOnTheScreen();
});
