import type { ReactElement } from 'react';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' } as const;

export function VideoStill({ uri }: { uri: string }): ReactElement {
  // Safari paints no frame until it is given a time.
  return <video aria-hidden muted playsInline tabIndex={-1} preload="metadata" src={`${uri}#t=0.001`} style={FILL} />;
}
