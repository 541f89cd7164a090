import { inspect, oriented, seascape, transparent } from '../support/pictures';

type Convert = (image: Uint8Array<ArrayBuffer>) => Promise<Uint8Array | null>;
const plain = { format: 'jpeg', hasExif: false };

export const IMAGES_EXPECTED = {
  orientations: Array.from({ length: 8 }, () => ({
    ...plain,
    width: 60,
    height: 40,
    corner: 'red',
  })),
  large: { ...plain, width: 1024, height: 2048 },
  transparent: { ...plain, width: 30, corner: 'white' },
  noImage: null,
};

export async function convertSamples(convert: Convert) {
  const look = async (image: Promise<Uint8Array<ArrayBuffer>>) =>
    inspect((await convert(await image))!);
  const orientations = [];
  for (let orientation = 1; orientation <= 8; orientation++)
    orientations.push(await look(oriented(orientation)));
  return {
    orientations,
    large: await look(seascape('red', 1500, 3000)),
    transparent: await look(transparent()),
    noImage: await convert(new TextEncoder().encode('A shopping list')),
  };
}
