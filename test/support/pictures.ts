import sharp from 'sharp';

const bytes = async (image: sharp.Sharp) => new Uint8Array(await image.toBuffer());

/** A sky over a sea, drawn in code. */
export function seascape(sky = '#E8A283', width = 900, height = 600) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 90 60" preserveAspectRatio="none">
    <linearGradient id="a" x2="0" y2="1"><stop stop-color="#F6DDB0"/><stop offset="1" stop-color="${sky}"/></linearGradient>
    <linearGradient id="b" x2="0" y2="1"><stop stop-color="#44728A"/><stop offset="1" stop-color="#25455C"/></linearGradient>
    <rect width="90" height="34" fill="url(#a)"/><circle cx="62" cy="29" r="7" fill="#FFF3D6"/>
    <path d="M0 34l12-9 9 5 8-3 11 7z" fill="#6B6273"/><rect y="34" width="90" height="26" fill="url(#b)"/></svg>`;
  return bytes(sharp(Buffer.from(svg)).jpeg());
}

/** As a camera stores it: upright it is 60 by 40, with a red top left corner on blue, and it has a location. */
export async function oriented(orientation: number) {
  const corner = {
    input: { create: { width: 20, height: 20, channels: 3, background: 'red' } },
    left: 0,
    top: 0,
  } as const;
  const upright = await sharp({
    create: { width: 60, height: 40, channels: 3, background: 'blue' },
  })
    .composite([corner])
    .png()
    .toBuffer();
  const mirrored = await sharp(upright).flop([2, 4, 5, 7].includes(orientation)).toBuffer();
  const stored = await sharp(mirrored)
    .rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1])
    .toBuffer();
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 9/1 0/1' } };
  return bytes(sharp(stored).jpeg().withMetadata({ orientation }).withExifMerge(gps));
}

export function transparent() {
  return bytes(
    sharp({ create: { width: 30, height: 30, channels: 4, background: '#00000000' } }).png(),
  );
}

export async function inspect(jpeg: Uint8Array) {
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  const [r, g, b] = await sharp(jpeg)
    .extract({ left: 4, top: 4, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const corner = r > 200 ? (g > 240 && b > 240 ? 'white' : 'red') : 'other';
  return { format, width, height, hasExif: exif !== undefined, corner };
}
