import { FACT_NAMES } from '@waterspot/core/edits/changes';
import { spotFactsSchema } from '@waterspot/core/spots/schemas';

// A receipt is a hash of the write's body, and a retry may come after an upgrade. So facts are hashed as release 0.1.0
// read them, whatever has been added or reordered since.
const FIRST_FACTS =
  'name type activities lat lng address description depthM waterQuality hasParking parking hazards'.split(' ');

const LATER_DEFAULTS = FACT_NAMES.filter((name) => !FIRST_FACTS.includes(name)).map(
  (name) => [name, spotFactsSchema.shape[name].safeParse(undefined).data] as const,
);

export function inReceiptOrder(facts: object): Record<string, unknown> {
  return { ...Object.fromEntries(FIRST_FACTS.map((name) => [name, undefined])), ...facts };
}

/** A later fact counts only where it was given. */
export function newSpotForReceipt(spot: object): object {
  const facts = inReceiptOrder(spot);
  for (const [name, unset] of LATER_DEFAULTS) if (facts[name] === unset) delete facts[name];
  return facts;
}
