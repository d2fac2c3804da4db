import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getSharedFile, tapButtons } from './userSteps';

const CHANNEL_COUNT = 4;

/** Taps Share and decodes the PNG that the preview downloads. */
export async function shareImage(page: Page) {
  const { path } = await getSharedFile(page, () => tapButtons(page, 'Share'));
  const image = sharp(path);
  const { format } = await image.metadata();
  const { isOpaque } = await image.stats();
  const { data, info } = await image
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  /** Returns the ascending coordinates on `axis` where any pixel is exactly one of the colors. */
  function findColorCoordinates(
    axis: 'x' | 'y',
    colorHexes: readonly string[],
  ) {
    const colors = new Set(colorHexes.map((hex) => parseInt(hex.slice(1), 16)));
    const coordinates = new Set<number>();
    for (let index = 0; index < width * height; index++) {
      if (colors.has(data.readUIntBE(index * CHANNEL_COUNT, 3))) {
        coordinates.add(
          axis === 'x' ? index % width : Math.floor(index / width),
        );
      }
    }
    return [...coordinates].sort((first, second) => first - second);
  }

  function getColorWidth(colorHex: string) {
    return findColorCoordinates('x', [colorHex]).length;
  }

  /** Returns the number of shapes in the colors that are apart from each other along `axis`. */
  function countColorBands(axis: 'x' | 'y', colorHexes: readonly string[]) {
    const coordinates = new Set(findColorCoordinates(axis, colorHexes));
    return [...coordinates].filter(
      (coordinate) => !coordinates.has(coordinate - 1),
    ).length;
  }

  return {
    format,
    isOpaque,
    width,
    findColorCoordinates,
    getColorWidth,
    countColorBands,
  };
}
