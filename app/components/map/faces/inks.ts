/** The colours that only things on the map use. They suit both schemes. */
export const HERE_INK = { dot: '#1E88FF', halo: '#1E88FF26', haloEdge: '#1E88FF4D' } as const;
export const ZONE_INK = { fill: '#E5484D1A', edge: '#E5484D66' } as const;
export const LIFTED = { boxShadow: '0 0.5px 1.5px rgba(0, 0, 0, 0.35)' } as const;
