import { writeFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import sharp, { type Metadata } from 'sharp';
import { blameFile, tooComplex, tooLarge } from './refusals';

// No upload is read twice, and no other decoder (SVG, TIFF and the rest) should ever see a stranger's bytes.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

const DECODE_SECONDS = 20;
/** Cameras write JPEGs with stray bytes and such, of which the decoder only warns. */
const TOLERANT = { failOn: 'error' } as const;
/** A progressive JPEG of 50 megapixels, as phones sample its colour, takes 150 MB. */
const MOST_DECODING_BYTES = 160e6;
const HEAVY_BYTES = 24e6;
/** How many whole rows a decoder that works down the picture holds at a time. */
const ROWS_HELD = 2000;

/** What the decoder must hold at once, which the size of the file says nothing of. */
function decodingBytes({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata): number {
  if (format === 'webp') return width * height * 4;
  if (format === 'jpeg') {
    // Two bytes for each sample of every scan. Otherwise the decoder shrinks the picture as it reads.
    return isProgressive ? width * height * 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels) : 0;
  }
  return width * (isProgressive ? height + ROWS_HELD : ROWS_HELD) * channels * (depth === 'uchar' ? 1 : 2);
}

/** Reads only the header, and refuses a photo that would take too much memory. */
export async function weighPhoto(source: string): Promise<'light' | 'heavy'> {
  const header = await sharp(source, { ...TOLERANT, limitInputPixels: false })
    .metadata()
    .catch(blameFile);
  if (header.width * header.height > MEDIA_LIMITS.photoPixels) throw tooLarge();
  const bytes = decodingBytes(header);
  if (bytes > MOST_DECODING_BYTES) throw tooComplex();
  return bytes > HEAVY_BYTES ? 'heavy' : 'light';
}

function jpegWithin(source: string | Buffer, edge: number, quality: number) {
  return sharp(source, { ...TOLERANT, autoOrient: true, limitInputPixels: MEDIA_LIMITS.photoPixels })
    .timeout({ seconds: DECODE_SECONDS })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

/** Writes the photo upright and its thumbnail. Only the pixels are carried over, so its location is left behind. */
export async function cleanPhoto(
  source: string,
  targets: { full: string; thumbnail: string },
): Promise<{ width: number; height: number }> {
  const { data, info } = await jpegWithin(source, MEDIA_LIMITS.photoEdge, 85).catch(blameFile);
  await writeFile(targets.full, data);
  await writeFile(targets.thumbnail, (await jpegWithin(data, MEDIA_LIMITS.thumbnailEdge, 75)).data);
  return { width: info.width, height: info.height };
}
