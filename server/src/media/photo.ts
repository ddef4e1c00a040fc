import { writeFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import sharp from 'sharp';
import { blameFile, tooLarge } from './refusals';
import type { FileFacts, Job } from './job';

// No upload is read twice, and no other decoder (SVG, TIFF and the rest) should ever see a stranger's bytes.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

/** Cameras write JPEGs with stray bytes and such, of which the decoder only warns. */
const TOLERANT = { failOn: 'error' } as const;

function jpegWithin(source: string | Buffer, edge: number, quality: number) {
  return sharp(source, { ...TOLERANT, autoOrient: true, limitInputPixels: MEDIA_LIMITS.photoPixels })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

/** Writes the photo upright and its thumbnail. Only the pixels are carried over, so its location is left behind. */
export async function cleanPhoto({ sent, full, thumbnail }: Job): Promise<FileFacts> {
  const { width, height } = await sharp(sent, { ...TOLERANT, limitInputPixels: false })
    .metadata()
    .catch(blameFile);
  if (width * height > MEDIA_LIMITS.photoPixels) throw tooLarge();
  const { data, info } = await jpegWithin(sent, MEDIA_LIMITS.photoEdge, 85).catch(blameFile);
  await writeFile(full, data);
  await writeFile(thumbnail, (await jpegWithin(data, MEDIA_LIMITS.thumbnailEdge, 75)).data);
  return { width: info.width, height: info.height, durationS: null };
}
