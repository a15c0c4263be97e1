import { withRenderedImage } from './render-image';

it('releases the context and its image, also when the consumer fails', async () => {
  const image = { release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };

  const result = withRenderedImage(context, () => Promise.reject(new Error('ENOSPC')));

  await expect(result).rejects.toThrow('ENOSPC');
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
