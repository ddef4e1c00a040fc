/** Wider than anything on record in Korea. Outside them lie broken instruments and markers such as -99 and -999. */
const RANGES = {
  airC: [-45, 50],
  waterC: [-3, 40],
  percent: [0, 100],
  windMs: [0, 80],
  rainMmAnHour: [0, 250],
  waveM: [0, 25],
  tideCm: [-200, 1200],
} as const;

export type Quantity = keyof typeof RANGES;

/** Null for anything but a number that the quantity can have. */
export function measured(value: unknown, quantity: Quantity): number | null {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  const [least, most] = RANGES[quantity];
  return typeof number === 'number' && number >= least && number <= most ? number : null;
}
