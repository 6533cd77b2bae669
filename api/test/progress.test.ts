import { describe, expect, test } from 'vitest';
import { approve, planInput, reject, report, startCompany, todoFor } from './support/company.ts';

describe('progress', () => {
  test.each([
    {
      indicators: [
        [10, 50],
        [4, 50],
      ],
      amount: 5,
      progress: 25,
    },
    { indicators: [[10, 100]], amount: 5.9, progress: 59 },
    { indicators: [[10, 100]], amount: 2.55, progress: 25.5 },
    {
      indicators: [
        [40, 50],
        [10, 50],
      ],
      amount: 23,
      progress: 28.8,
    },
    {
      indicators: [
        [10, 50],
        [4, 50],
      ],
      amount: 25,
      progress: 50,
    },
  ])(
    '$amount approved of $indicators gives $progress',
    async ({ indicators, amount, progress }) => {
      const company = await startCompany();
      const plan = await company.activePlan(indicators);
      expect((await company.progress(plan, amount)).progress).toBe(progress);
      expect((await company.ivo.get(`/plans/${plan.id}`)).progress).toBe(progress);
    },
  );

  test('0.1 three times completes a target of 0.3', async () => {
    const { activePlan, progress, ivo } = await startCompany();
    const plan = await activePlan([[0.3, 100]]);
    for (let batch = 0; batch < 3; batch++) await progress(plan, 0.1);
    expect(await ivo.get(`/plans/${plan.id}`)).toMatchObject({
      progress: 100,
      indicators: [{ completed: 0.3, approvedBatches: 3 }],
    });
  });

  test('a pending report adds nothing, and its to-do shows what it would', async () => {
    const { activePlan, ivo, lead } = await startCompany();
    const plan = await activePlan([
      [10, 50],
      [4, 50],
    ]);
    const first = await report(ivo, plan, 5);
    await report(ivo, plan, 1, 1);
    expect(await ivo.get(`/plans/${plan.id}`)).toMatchObject({ progress: 0, ifApproved: 37.5 });
    expect((await todoFor(lead, first.id)).details).toMatchObject({ progress: 0, ifApproved: 25 });
  });

  test('a rejected report changes nothing, and its reporter sees why', async () => {
    const { activePlan, ivo, lead } = await startCompany();
    const plan = await activePlan();
    const { id } = await report(ivo, plan, 3);
    expect(await reject(lead, id, 'No signature')).toEqual({ progress: 0 });
    expect((await ivo.get(`/plans/${plan.id}/reports`)).items).toMatchObject([
      { status: 'rejected', reason: 'No signature', reviewerId: lead.id },
    ]);
  });

  test('a report sent twice with one key, and approved twice at once, counts once', async () => {
    const { activePlan, ivo, lead } = await startCompany();
    const plan = await activePlan();
    const body = { planIndicatorId: plan.indicators[0].id, amount: 2 };
    const send = () => ivo.post(`/plans/${plan.id}/reports`, body, { 'idempotency-key': 'k' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);

    const todo = await todoFor(lead, first.id);
    const decide = () => lead.status('POST', `/todos/${todo.id}/approve`, {});
    expect((await Promise.all([decide(), decide()])).sort()).toEqual([200, 409]);
    expect(await ivo.get(`/plans/${plan.id}`)).toMatchObject({
      progress: 20,
      indicators: [{ completed: 2, approvedBatches: 1 }],
    });
  });

  test('five reports approved at once all count', async () => {
    const { activePlan, ivo, lead } = await startCompany();
    const plan = await activePlan([
      [10, 50],
      [10, 50],
    ]);
    const todos = [];
    for (const index of [0, 1, 0, 1, 0]) {
      todos.push(await todoFor(lead, (await report(ivo, plan, 2, index)).id));
    }
    const answers = await Promise.all(todos.map(({ id }) => lead.post(`/todos/${id}/approve`)));
    expect(answers.map(({ progress }) => progress).sort()).toEqual([10, 20, 30, 40, 50]);
    expect((await ivo.get(`/plans/${plan.id}`)).progress).toBe(50);
  });

  test('an approval made by mistake can be taken back, and the history keeps both', async () => {
    const { activePlan, progress, ivo, lead, head } = await startCompany();
    const plan = await activePlan([[100, 100]]);
    const mistake = await progress(plan, 500);
    const url = `/reports/${mistake.id}/take-back`;
    for (const other of [ivo, head])
      expect(await other.status('POST', url, { reason: 'x' })).toBe(403);
    expect(await lead.post(url, { reason: '500 typed for 50' })).toEqual({ progress: 0 });
    expect(await lead.status('POST', url, { reason: 'Again' })).toBe(409);
    await progress(plan, 50);

    const after = await ivo.get(`/plans/${plan.id}`);
    expect(after).toMatchObject({ progress: 50, indicators: [{ approvedBatches: 1 }] });
    expect(after.history.slice(3).map((event) => [event.kind, event.progress])).toEqual([
      ['reportApproved', 100],
      ['reportTakenBack', 0],
      ['reportApproved', 50],
    ]);
    const amounts = (await ivo.get('/feed')).items.flatMap((event) => event.report?.amount ?? []);
    expect(amounts).toEqual([50]);
  });

  test.each([0, -1, 1e12, 0.0001, '5', null])(
    'the amount %j is refused at its field',
    async (amount) => {
      const { activePlan, ivo } = await startCompany();
      const plan = await activePlan();
      const body = { planIndicatorId: plan.indicators[0].id, amount };
      const answer = await ivo.send('POST', `/plans/${plan.id}/reports`, body);
      expect(answer).toMatchObject({ status: 400, body: { errors: [{ field: 'amount' }] } });
    },
  );

  test('the largest amounts add up exactly, until their sum would not', async () => {
    const { activePlan, progress, ivo } = await startCompany();
    const plan = await activePlan([[999_999_999_999.999, 100]]);
    for (let batch = 0; batch < 8; batch++) await progress(plan, 999_999_999_999.999);
    const [indicator] = (await ivo.get(`/plans/${plan.id}`)).indicators;
    expect(String(indicator.completed)).toBe('7999999999999.992');
    const body = { planIndicatorId: indicator.id, amount: 1 };
    expect(await ivo.status('POST', `/plans/${plan.id}/reports`, body)).toBe(400);
  });

  test('a report cannot name another plan’s indicator', async () => {
    const { activePlan, ivo } = await startCompany();
    const [plan, other] = [await activePlan(), await activePlan()];
    const body = { planIndicatorId: other.indicators[0].id, amount: 1 };
    expect(await ivo.status('POST', `/plans/${plan.id}/reports`, body)).toBe(400);
  });
});

describe('Home', () => {
  test('averages my active plans only', async () => {
    const { activePlan, progress, ivo, lead } = await startCompany();
    expect(await ivo.get('/home')).toMatchObject({ activePlans: 0, averageProgress: null });
    const [at40, at80, closed] = [await activePlan(), await activePlan(), await activePlan()];
    await progress(at40, 4);
    await progress(at80, 8);
    await ivo.post(`/plans/${closed.id}/close`);
    await lead.post('/plans', planInput(ivo.id));
    expect(await ivo.get('/home')).toMatchObject({ activePlans: 2, averageProgress: 60 });
    await ivo.post(`/plans/${at80.id}/close`);
    expect(await ivo.get('/home')).toMatchObject({ activePlans: 1, averageProgress: 40 });
  });

  test('names each step on the way to a first approved report', async () => {
    const { owner } = await startCompany();
    const step = async () => (await owner.get('/home')).nextStep?.step ?? null;
    expect(await step()).toBe('create');
    const plan = await owner.post('/plans', planInput(owner.id));
    expect(await step()).toBe('submit');
    await owner.post(`/plans/${plan.id}/submit`);
    expect(await step()).toBe('approvePlan');
    await approve(owner, plan.id);
    expect(await step()).toBe('report');
    const { id } = await report(owner, plan, 1);
    expect(await step()).toBe('approveReport');
    await approve(owner, id);
    expect(await step()).toBeNull();
  });
});
