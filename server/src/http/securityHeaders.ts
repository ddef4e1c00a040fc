import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL, TILE_URL }: Settings): FastifyHelmetOptions {
  const secure = PUBLIC_URL?.startsWith('https:') ?? false;
  const tileOrigin = TILE_URL?.replace('{s}', '*').split('/').slice(0, 3).join('/');
  // A picked photo or video is a blob: or data: address until it is uploaded.
  const own = ["'self'", 'blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // react-native-web and Leaflet write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: tileOrigin ? [...own, tileOrigin] : own,
        mediaSrc: own,
        // 'self' covers websockets to the same host.
        connectSrc: own,
      },
    },
    // Tile providers ask for a referrer. This gives them the origin alone.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    // Browsers ignore these over plain http, and complain of them.
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure && { policy: 'same-origin-allow-popups' },
    originAgentCluster: secure,
    // Only retired browsers and plug-ins read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xFrameOptions: false,
    xDnsPrefetchControl: false,
  };
}
