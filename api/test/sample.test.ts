import { expect, test } from 'vitest';
import { generateSample } from '../src/sample/generate.ts';
import { startServer } from './support/server.ts';

const SIZE = { people: 12, departments: 1, groupsPerDepartment: 2, plans: 48, reports: 150 };

async function sampleOf(seed: number) {
  const { services, signIn } = await startServer();
  const {
    owner: { email },
  } = await generateSample(services, SIZE, { seed });
  const owner = await signIn(email);
  const { items } = await owner.get('/plans?limit=200');
  const { db } = services.store;
  return {
    plans: items
      .map(({ title, ownerName, status, progress }) => [title, ownerName, status, progress])
      .sort(),
    people: (await owner.get('/users')).items.length,
    reports: (await db.selectFrom('reports').select('id').execute()).length,
  };
}

test('the sample generator makes the size asked for, and the same again from one seed', async () => {
  const [first, again] = await Promise.all([sampleOf(1), sampleOf(1)]);
  expect(first).toMatchObject({ people: SIZE.people, reports: SIZE.reports });
  expect(first.plans.map(([, , status]) => status)).toEqual(
    expect.arrayContaining(['active', 'scored']),
  );
  expect(again).toEqual(first);
});
