import { writeFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import sharp from 'sharp';
import { blameFile, tooLarge } from './refusals';

// No upload is read twice, and no other decoder (SVG, TIFF and the rest) should ever see a stranger's bytes.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

const DECODE_SECONDS = 20;

function jpegWithin(source: string | Buffer, edge: number, quality: number) {
  return sharp(source, { autoOrient: true, limitInputPixels: MEDIA_LIMITS.photoPixels })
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
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata().catch(blameFile);
  if (width * height > MEDIA_LIMITS.photoPixels) throw tooLarge();
  const { data, info } = await jpegWithin(source, MEDIA_LIMITS.photoEdge, 85).catch(blameFile);
  await writeFile(targets.full, data);
  await writeFile(targets.thumbnail, (await jpegWithin(data, MEDIA_LIMITS.thumbnailEdge, 75)).data);
  return { width: info.width, height: info.height };
}
