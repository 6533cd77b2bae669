import { limits } from '@pacemark/domain/limits';
import { describe, expect, test } from 'vitest';
import { foundOrganisation, planInput } from './support/company.ts';
import { startServer } from './support/server.ts';

async function startLibrary() {
  const server = await startServer();
  const acme = await foundOrganisation(server);
  const add = (name: string, fields = {}) =>
    acme.owner.post('/library', { name, defaultTarget: 40, ...fields });
  const names = async (query = {}) =>
    (await acme.owner.get(`/library?${new URLSearchParams(query)}`)).items.map(({ name }) => name);
  return { ...server, ...acme, add, names };
}

describe('the library', () => {
  test('refuses a category or a template past its limit, and keeps taking known categories', async () => {
    const { add, owner } = await startLibrary();
    const many = (count: number, make) => Promise.all(Array.from({ length: count }, make));
    const [first]: any[] = await many(limits.categories, (_, index) =>
      add('A', { category: `C${index}` }),
    );
    const refused = await owner.send('POST', '/library', {
      name: 'B',
      defaultTarget: 1,
      category: 'New',
    });
    expect(refused).toMatchObject({ status: 400, body: { errors: [{ field: 'category' }] } });
    expect((await add('B', { category: 'c7' })).category).toBe('C7');

    const template = { name: 'T', indicatorIds: [first.id] };
    await many(limits.templates, () => owner.post('/templates', template));
    const { body } = await owner.send('POST', '/templates', template);
    expect(body.detail).toContain('at most 500');
  });

  test('finds a literal substring in any letter case, accented letters included', async () => {
    const { add, names } = await startLibrary();
    await add('Études livrées', { category: 'Research' });
    await add('Margin %', { description: 'Gross, before returns' });
    await add('Straße_km');
    await add('Customer visits');
    for (const [q, found] of Object.entries({
      ÉTUDES: ['Études livrées'],
      'LIVRE\u0301ES': ['Études livrées'],
      ' VISIT ': ['Customer visits'],
      '%': ['Margin %'],
      _: ['Straße_km'],
      STRASSE: ['Straße_km'],
      returns: ['Margin %'],
      research: ['Études livrées'],
      '!': [],
    })) {
      expect(await names({ q }), q).toEqual(found);
    }
  });

  test('keeps one spelling of a category, and filters by it in any case', async () => {
    const { add, names, owner } = await startLibrary();
    const visits = await add('Visits', { category: 'sales' });
    await owner.patch(`/library/${visits.id}`, { category: 'Sales' });
    await add('Calls', { category: ' SALES ' });
    await add('Tickets', { category: 'Help desk' });
    await add('Other');
    expect((await owner.get('/library/categories')).items).toEqual(['Help desk', 'Sales']);
    expect(await names({ category: 'sALES' })).toEqual(['Calls', 'Visits']);
    expect(await names({ category: 'Sales', q: 'vis' })).toEqual(['Visits']);
    expect(await names({ category: 'Sale' })).toEqual([]);
  });

  test('pages by name, through equal names too, and holds nothing of another organisation', async () => {
    const library = await startLibrary();
    for (const name of ['b', 'C', 'B', 'Á', 'b']) await library.add(name);
    const { owner: stranger } = await foundOrganisation(library, 'Globex');
    await stranger.post('/library', { name: 'A', defaultTarget: 1 });
    const seen = [];
    let cursor = '';
    do {
      const page = await library.owner.get(`/library?limit=2${cursor}`);
      seen.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
    } while (cursor);
    expect(seen).toEqual(['Á', 'b', 'B', 'b', 'C']);
  });

  test('editing or archiving an entry leaves a plan’s copy untouched, and can be undone', async () => {
    const { add, names, owner } = await startLibrary();
    const entry = await add('Customer visits', { unit: 'visits', defaultTarget: 40.125 });
    const copy = { libraryId: entry.id, name: entry.name, unit: 'visits', target: 40, weight: 100 };
    const plan = await owner.post('/plans', { ...planInput(owner.id), indicators: [copy] });

    const url = `/library/${entry.id}`;
    const change = { name: 'Site visits', archived: true };
    expect(await owner.patch(url, change)).toEqual({ ...entry, ...change });
    expect([await names(), await names({ archived: 'true' })]).toEqual([[], ['Site visits']]);
    expect((await owner.post(`/plans/${plan.id}/submit`)).indicators).toMatchObject([copy]);
    await owner.patch(url, { archived: false });
    expect(await names({ q: 'site' })).toEqual(['Site visits']);
  });

  test('is edited by template administrators alone, which not even the owner need be', async () => {
    const { admit, owner } = await startLibrary();
    const tess = await admit('tess');
    await owner.patch(`/users/${tess.id}`, { roles: ['templateAdmin'] });
    await owner.patch(`/users/${owner.id}`, { roles: ['leader', 'planAdmin'] });
    const entry = { name: 'Visits', defaultTarget: 40 };
    expect(await tess.status('POST', '/library', entry)).toBe(200);
    expect(await owner.status('POST', '/library', entry)).toBe(403);
  });
});

describe('plan templates', () => {
  test('keep their indicators in order, follow the library, and can be edited and deleted', async () => {
    const { add, owner } = await startLibrary();
    const [calls, visits] = [await add('Calls'), await add('Visits')];
    const indicatorIds = [visits.id, calls.id, visits.id];
    const { id } = await owner.post('/templates', { name: 'Quarter', indicatorIds });
    await owner.patch(`/library/${calls.id}`, { defaultTarget: 90 });
    await owner.patch(`/templates/${id}`, { name: 'Sales quarter' });
    await owner.post('/templates', { name: 'Support year', indicatorIds });
    expect((await owner.get('/templates?q=SALES')).items).toMatchObject([
      { name: 'Sales quarter', indicators: [visits, { name: 'Calls', defaultTarget: 90 }] },
    ]);
    await owner.delete(`/templates/${id}`);
    expect(await owner.status('GET', `/templates/${id}`)).toBe(404);
  });

  test('may keep an archived indicator, but not gain one, and cannot be empty', async () => {
    const { add, owner } = await startLibrary();
    const indicatorIds = [(await add('Calls')).id];
    const { id } = await owner.post('/templates', { name: 'Quarter', indicatorIds });
    await owner.patch(`/library/${indicatorIds[0]}`, { archived: true });
    expect(await owner.status('PATCH', `/templates/${id}`, { indicatorIds })).toBe(200);
    expect(await owner.status('POST', '/templates', { name: 'New', indicatorIds })).toBe(400);
    expect(await owner.status('PATCH', `/templates/${id}`, { indicatorIds: [] })).toBe(400);
  });
});
