import type { MediaKind, MediaReply } from '@waterspot/core/media/rules';
import type { Refusal } from '../errors';

/** An upload to clean: the path of the file as it came, and the paths of what is made from it. */
export interface Job {
  kind: MediaKind;
  sent: string;
  full: string;
  thumbnail: string;
}

export type FileFacts = Pick<MediaReply, 'width' | 'height' | 'durationS'>;

export type DecoderReply =
  { facts: FileFacts } | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> } | { fault: string };
