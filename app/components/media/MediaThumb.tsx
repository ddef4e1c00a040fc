import { mediaKind } from '@waterspot/core/media/rules';
import type { ReactElement } from 'react';
import { mediaUrl, thumbnailUrl } from '@/api/media';
import { MediaFace } from './MediaFace';

/** Fills its parent, and lets what is under it show when it cannot load. */
export function MediaThumb({ id }: { id: string }): ReactElement {
  const kind = mediaKind(id);
  return <MediaFace kind={kind} uri={kind === 'photo' ? thumbnailUrl(id) : mediaUrl(id)} />;
}
