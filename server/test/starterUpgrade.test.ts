import { expect, test } from 'vitest';
import { starterSpots } from '../../core/test/support/starterSpots';
import expected from './fixtures/release-0.1.0/expected.json';
import { installation } from './support/cli';
import { addFirstStarterSpots, installFirstRelease } from './support/firstRelease';

const [membersSpot] = expected.replies['/spots'].spots;
const keyOf = ({ name, lat, lng }) => `${name} ${lat} ${lng}`;

test('two servers that start at once bring an installation of 0.1.0 to the new list, and keep what people changed', async () => {
  const { env, start } = await installation();
  const db = await installFirstRelease(env);
  await addFirstStarterSpots(db);
  const change = (name: string, values: object) =>
    db.updateTable('spots').set(values).where('name', '=', name).returning('id').executeTakeFirstOrThrow();
  const edited = await change('백담계곡', { depthM: 0.7, hazards: '미끄러운 바위' });
  const hidden = await change('덕풍계곡', { hidden: 1 });
  await change('가평 K26', { removed: 1 });
  const double = await change('덕산계곡(덕산용소)', { ratingAvg: 4, ratingCount: 1 });
  await db.updateTable('reviews').set({ spotId: double.id }).execute();
  const edit = await db
    .selectFrom('editRequests')
    .selectAll()
    .where('status', '=', 'approved')
    .executeTakeFirstOrThrow();
  const changes = '{"depthM":0.7,"hazards":"미끄러운 바위"}';
  await db
    .insertInto('editRequests')
    .values({ ...edit, id: 'edit', spotId: edited.id, changes })
    .execute();

  const [server, other] = await Promise.all([start(['try']), start(['try'])]);
  const { spots } = await server.get('/spots');
  expect((await other.get('/spots')).spots).toEqual(spots);
  const listed = new Map(spots.map((spot) => [keyOf(spot), spot]));
  const wanted = starterSpots.filter(({ name }) => name !== '덕풍계곡' && name !== '가평 K26');
  expect(spots).toHaveLength(wanted.length + 1);
  for (const { id: _, ...facts } of wanted) {
    const differences = {
      백담계곡: { id: edited.id, depthM: 0.7, hazards: '미끄러운 바위', corrected: ['depthM', 'hazards'] },
      덕산계곡: facts.lat === 35.60213 ? { ratingAvg: 4, ratingCount: 1 } : {},
    }[facts.name];
    expect(listed.get(keyOf(facts))).toMatchObject({ ...facts, ...differences });
  }
  expect(await server.get(`/spots/${membersSpot.id}`)).toMatchObject({ hazards: 'Test data', corrected: ['depthM'] });
  expect(await server.get(`/spots/${double.id}`)).toMatchObject({ name: '덕산계곡' });
  expect((await server.get(`/spots/${double.id}/reviews`)).items).toMatchObject([{ text: 'Test review 🌊' }]);
  const stillHidden = db.selectFrom('spots').select(['hidden', 'depthM']).where('id', '=', hidden.id);
  expect(await stillHidden.execute()).toEqual([{ hidden: 1, depthM: 2 }]);
  await db.destroy();
});

test('an installation of 0.1.0 without starter spots gets them only once --no-starter-spots is left out', async () => {
  const { env, start } = await installation();
  const db = await installFirstRelease(env);
  await db.updateTable('marks').set({ value: 'real' }).where('name', '=', 'kind').execute();
  await db.destroy();

  const bare = await start(['serve', '--no-starter-spots']);
  expect((await bare.get('/spots')).spots).toMatchObject([{ id: membersSpot.id }]);
  await bare.stop();
  expect((await (await start(['serve'])).get('/spots')).spots).toHaveLength(starterSpots.length + 1);
});
