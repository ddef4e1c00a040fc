import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPatch, byId, crowdPatchSchema, patchBetween } from '../src/spots/crowdPatch';

const cell = fc.nat(2);
const anyCrowds = fc.uniqueArray(
  fc.tuple(fc.constantFrom(...'abcdefghij'), fc.option(cell), fc.option(cell), cell, cell),
  { selector: ([id]) => id },
);
const sorted = (crowds) => [...crowds].sort(byId);

test('a patch turns one list into the other, in whatever order the phone holds it', () => {
  fc.assert(
    fc.property(anyCrowds, anyCrowds, (before, after) => {
      const sent = crowdPatchSchema.parse(JSON.parse(JSON.stringify(patchBetween(sorted(before), sorted(after)))));
      const held = structuredClone(before);
      expect(sorted(applyPatch(held, sent))).toEqual(sorted(after));
      expect(held).toEqual(before);
    }),
  );
});

test('names only what changed', () => {
  const before = [...'abcd'].map((id) => [id, 1, 100, 0, 0]);
  const after = [before[0], before[1], ['c', 2, 100, 0, 0], ['e', 1, 101, 0, 0]];
  const none = [[], []];
  expect(patchBetween(before, after)).toEqual({
    columns: [[[2], [2]], none, none, none],
    gone: [3],
    added: [after[3]],
  });
});
