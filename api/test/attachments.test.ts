import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { limits } from '@pacemark/domain/limits';
import { parse } from 'content-disposition';
import { expect, test, vi } from 'vitest';
import { sweepAttachments } from '../src/attachments/sweeping.ts';
import { planInput, startCompany, todoFor } from './support/company.ts';
import { PNG, upload, uploadRequest } from './support/uploads.ts';

const filesOnDisk = async ({ services }) =>
  (await readdir(services.settings.attachmentsDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();

const reportWith = (plan, attachmentIds) => [
  `/plans/${plan.id}/reports`,
  { planIndicatorId: plan.indicators[0].id, amount: 1, attachmentIds },
];

test('over a real socket, exactly 20 MB comes back whole and one byte more gets 413', async () => {
  const company = await startCompany();
  const origin = await company.app.listen({ host: '127.0.0.1', port: 0 });
  const authorization = `Bearer ${company.ivo.token}`;
  async function send(content: Buffer) {
    const [url, body, headers] = await uploadRequest(content, { headers: { authorization } });
    const response = await fetch(origin + url, { method: 'POST', body, headers });
    return { status: response.status, ...(await response.json()) };
  }
  const content = randomBytes(limits.attachmentBytes);

  for (const excess of [1, 2 ** 22]) {
    expect(await send(Buffer.alloc(limits.attachmentBytes + excess))).toMatchObject({
      status: 413,
      detail: 'A file can be at most 20 MB.',
    });
  }
  const stored = await send(content);
  expect(stored).toMatchObject({ status: 200, sizeBytes: 20 * 2 ** 20, ownerRef: null });
  const back = await fetch(origin + stored.url, { headers: { authorization } });
  expect(content.equals(Buffer.from(await back.arrayBuffer()))).toBe(true);
  expect(await filesOnDisk(company)).toEqual([stored.id]);
});

test('an upload that is cut off leaves nothing', async () => {
  const company = await startCompany();
  const origin = await company.app.listen({ host: '127.0.0.1', port: 0 });
  const authorization = `Bearer ${company.ivo.token}`;
  const [url, body, headers] = await uploadRequest(Buffer.alloc(200_000));

  const request = httpRequest(origin + url, {
    method: 'POST',
    headers: { ...headers, authorization },
  });
  request.write(body.subarray(0, 100_000));
  await vi.waitFor(async () => expect(await filesOnDisk(company)).toHaveLength(1));
  await once(request.destroy(), 'error');
  await vi.waitFor(async () => expect(await filesOnDisk(company)).toEqual([]));

  const short = await company.ivo.send('POST', url, body.subarray(0, 100_000), headers);
  expect(short.status).toBe(400);
  expect(await filesOnDisk(company)).toEqual([]);
});

test('names stay whole, a page is never served as one, and a bad upload gets 400', async () => {
  const company = await startCompany();
  const { ivo } = company;
  for (const name of ['Zoë 王 отчёт 📈.pdf', '100%20 done; تقرير.txt']) {
    const file = await upload(ivo, 'x', { name, type: 'text/plain' });
    expect(file.name).toBe(name);
    const { headers } = await ivo.send('GET', file.url);
    expect(parse(headers['content-disposition'])).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    });
  }
  const quoted = 'The "final" one.png';
  expect((await upload(ivo, PNG, { fields: { name: quoted } })).name).toBe(quoted);
  expect((await upload(ivo, '', { name: '../../empty' })).name).toBe('empty');

  for (const type of ['text/html', 'image/svg+xml']) {
    const { headers } = await ivo.send('GET', (await upload(ivo, '<p>', { type })).url);
    expect(headers['content-type']).toBe('application/octet-stream');
    expect(headers['x-content-type-options']).toBe('nosniff');
  }

  const kept = await filesOnDisk(company);
  for (const request of [
    ['/attachments', {}],
    ['/attachments', 'x', { 'content-type': 'multipart/form-data' }],
    await uploadRequest(PNG, { field: 'photo' }),
    await uploadRequest(PNG, { name: 'x'.repeat(256) }),
    await uploadRequest(PNG, { fields: { name: 'a\0b' } }),
    await uploadRequest(PNG, { fields: { file: new Blob(['a first file']) } }),
  ]) {
    expect((await ivo.send('POST', ...request)).status).toBe(400);
  }
  expect(await filesOnDisk(company)).toEqual(kept);
});

test('an upload repeated with its key is stored once', async () => {
  const company = await startCompany();
  const options = { headers: { 'idempotency-key': 'one' } };
  const [first, second] = await Promise.all([1, 2].map(() => upload(company.ivo, PNG, options)));
  expect(second).toEqual(first);
  const other = await company.ivo.send('POST', ...(await uploadRequest('other', options)));
  expect(other.status).toBe(422);
  expect(await filesOnDisk(company)).toEqual([first.id]);
});

test('a file is its uploader’s until a report takes it, and then follows the plan', async () => {
  const { ivo, lead, mara, outsider, north, activePlan } = await startCompany();
  const plan = await activePlan();
  const photo = await upload(ivo);
  expect(await lead.status('GET', photo.url)).toBe(403);

  const refused = await ivo.send('POST', ...reportWith(plan, [photo.id, (await upload(mara)).id]));
  expect(refused.body).toMatchObject({ status: 400, errors: [{ field: 'attachmentIds' }] });
  const report = await ivo.post(...reportWith(plan, [photo.id]));
  const attachments = [{ ...photo, ownerRef: report.id }];
  expect(report).toMatchObject({ attachmentIds: [photo.id], attachments });
  expect((await todoFor(lead, report.id)).details.attachments).toEqual(attachments);
  expect((await mara.get(`/plans/${plan.id}/reports`)).items).toMatchObject([{ attachments }]);
  expect(await ivo.status('POST', ...reportWith(plan, [photo.id]))).toBe(400);
  expect(await ivo.status('DELETE', `/plans/${plan.id}/materials/${photo.id}`)).toBe(404);

  expect(await outsider.status('GET', photo.url)).toBe(200);
  await lead.patch(`/plans/${plan.id}`, { visibility: 'partial', visibleDeptIds: [north.id] });
  expect(await outsider.status('GET', photo.url)).toBe(403);
  expect(await mara.status('GET', photo.url)).toBe(200);
});

test('those who edit a plan add and remove its materials, up to the limit', async () => {
  const { ivo, lead, mara, activePlan } = await startCompany();
  const materials = `/plans/${(await activePlan()).id}/materials`;
  const add = async () => ivo.send('POST', materials, { attachmentId: (await upload(ivo)).id });
  const added = [];
  while (added.length < limits.attachmentsPerRecord) added.push((await add()).body);
  expect((await add()).status).toBe(409);

  await lead.delete(`${materials}/${added[0].id}`);
  expect(await mara.get(materials)).toMatchObject({ items: added.slice(1), canChange: false });
  expect((await ivo.get(materials)).canChange).toBe(true);
  expect(await ivo.status('GET', added[0].url)).toBe(404);
});

test('an avatar must be a picture, and the organisation sees it until it is replaced', async () => {
  const { ivo, outsider, activePlan } = await startCompany();
  const setTo = (file) => ivo.send('PUT', '/me/avatar', { attachmentId: file?.id ?? null });
  const photo = await upload(ivo);
  expect((await setTo(photo)).body.avatarUrl).toBe(photo.url);
  expect((await setTo(await upload(ivo, '<svg/>', { type: 'image/png' }))).status).toBe(400);
  expect((await setTo(await upload(ivo, Buffer.concat([PNG], 6 * 2 ** 20)))).status).toBe(400);

  await ivo.post('/comments', { refId: (await activePlan()).id, text: 'Hello' });
  expect((await outsider.get('/feed')).items[0].actor.avatarUrl).toBe(photo.url);
  expect(await outsider.status('GET', photo.url)).toBe(200);
  expect((await setTo(null)).body.avatarUrl).toBeNull();
  expect(await outsider.status('GET', photo.url)).toBe(404);
});

test('an upload waits weeks for its report, and what nothing holds is swept away', async () => {
  const company = await startCompany();
  const { ivo, lead, activePlan, setNow } = company;
  const plan = await activePlan();
  const draft = await lead.post('/plans', planInput(ivo.id));
  const [waiting, abandoned, ofDraft, avatar] = await Promise.all(
    [1, 2, 3, 4].map(() => upload(ivo)),
  );
  await ivo.post(`/plans/${draft.id}/materials`, { attachmentId: ofDraft.id });
  await ivo.put('/me/avatar', { attachmentId: avatar.id });
  await lead.delete(`/plans/${draft.id}`);
  const partial = join(company.services.settings.attachmentsDir, 'incoming', 'left-by-a-crash');
  await writeFile(partial, 'half');
  await utimes(partial, 0, 0);
  const expectOnDisk = async (...files) =>
    expect(await filesOnDisk(company)).toEqual(files.map(({ id }) => id).sort());

  setNow('2027-03-30T12:00:00Z');
  const later = await upload(ivo);
  await sweepAttachments(company.services);
  await expectOnDisk(waiting, abandoned, avatar, later);
  await ivo.post(...reportWith(plan, [waiting.id]));

  setNow('2027-05-17T12:00:00Z');
  await sweepAttachments(company.services);
  await expectOnDisk(waiting, avatar, later);
});
