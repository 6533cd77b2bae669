import { buildCompany, report } from '../../api/test/support/people.ts';
import { NOW } from './fixtures.ts';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
/** Out of 10 done, and the score. */
const FINISHED = [
  [10, 95],
  [8, 85],
  [6, 70],
  [4, 50],
  [2, 60],
];

/**
 * Sales at `NOW`, half way through the quarter, so that an even pace is 50.0:
 *
 *   North  Ivo   Renewals      44.0, or 53.0 with a report that has waited 3 days
 *   North  Mara  New accounts  10.0, last reported on 35 days ago
 *   South  Zoe   Upselling     60.0, and 40.0 last week
 *
 * In December Ivo finished the five plans of `FINISHED`, and Mara one at 0.0 that has no score.
 */
export async function buildSales(server) {
  const on = (date: string) => server.switchTo({ now: `${date}T12:00:00.000Z` });
  await on('2026-12-01');
  const company = await buildCompany(server);
  const { owner, lead, ivo, mara, sales, activePlan, progress } = company;
  const [south, southLead] = await company.addTeam('South', 'sam', sales.id);
  const zoe = await company.admit('zoe', south.id);

  const finished = [];
  for (const [done, value] of FINISHED) {
    const plan = await activePlan(undefined, { title: `December ${done}`, ...DECEMBER });
    await progress(plan, done);
    finished.push({ plan, value });
  }
  await activePlan(undefined, { title: 'December 0', ownerId: mara.id, ...DECEMBER });

  await on('2027-01-04');
  for (const { plan, value } of finished) {
    await lead.post(`/plans/${plan.id}/score`, { value, comment: '', status: 'sent' });
  }
  const entry = { name: 'Customer visits', unit: 'visits' };
  const { id: libraryId } = await owner.post('/library', {
    ...entry,
    category: 'Sales',
    defaultTarget: 40,
  });
  const visits = (target: number, weight = 100) => ({ ...entry, libraryId, target, weight });
  const deals = { name: 'Deals', unit: '', target: 10, weight: 40 };
  const renewals = await activePlan(undefined, {
    title: 'Renewals',
    indicators: [visits(100, 60), deals],
  });
  const accounts = await activePlan(undefined, {
    title: 'New accounts',
    ownerId: mara.id,
    indicators: [visits(100)],
  });
  const upselling = await activePlan(undefined, {
    title: 'Upselling',
    ownerId: zoe.id,
    indicators: [visits(50)],
    by: southLead,
    approver: southLead,
  });

  await on('2027-01-11');
  await progress(accounts, 10, { by: mara });
  await on('2027-02-08');
  await progress(renewals, 20);
  await progress(renewals, 8, { index: 1 });
  await progress(upselling, 20, { by: zoe, approver: southLead });
  await on('2027-02-12');
  const waiting = await report(ivo, renewals, 15);
  await server.switchTo({ now: NOW });
  await progress(upselling, 10, { by: zoe, approver: southLead });
  return { ...company, renewals, waiting };
}
