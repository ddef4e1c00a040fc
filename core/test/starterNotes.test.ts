import { expect, test } from 'vitest';
import { noteInEnglish } from '../src/spots/starterNotes';
import { starterSpots } from './support/starterSpots';

test('every starter note reads in English, apart from the names of danger zones', () => {
  const notes = starterSpots.flatMap((spot) => [spot.hazards, spot.description]).filter(Boolean);
  expect(notes.length).toBeGreaterThan(200);
  for (const note of notes) expect(noteInEnglish(note).replace(/zone \(.*\) is/, '')).not.toMatch(/[가-힣]/);
});

test("a member's words stay as written", () =>
  expect(noteInEnglish('바위가 미끄러워요 $1')).toBe('바위가 미끄러워요 $1'));
