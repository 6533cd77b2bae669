import Fraction from 'fraction.js';
import { DateTime } from 'luxon';

// Each figure, worked out from the definitions and the raw rows with no code of the product's:
// no stored progress, audience, routing, to-do or revision is read.

const DAY = 86_400_000;
const ZERO = new Fraction(0);

/** To one decimal, half away from zero. */
export const rounded = (value: Fraction) => value.abs().round(1).mul(value.s).valueOf() + 0 || 0;
const total = (values) => values.reduce((sum, value) => sum.add(value), ZERO);
const exact = (value: number) => new Fraction(value.toFixed(1));
export const minus = (first, second) =>
  first === null || second === null ? null : rounded(exact(first).sub(exact(second)));
export const mean = (values: number[]) =>
  values.length === 0 ? null : rounded(total(values.map(exact)).div(values.length));

export function median(values: Fraction[]) {
  const sorted = values.toSorted((a, b) => a.compare(b));
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return middle.length === 0 ? null : rounded(total(middle).div(middle.length));
}

const daysFrom = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

export function paceOf(progress: number | null, gap: number) {
  if (progress === null) return null;
  if (progress === 100) return 'done';
  return gap >= -10 ? 'onTrack' : gap >= -25 ? 'behind' : 'atRisk';
}

function progressOf(indicators, amountOf) {
  const parts = indicators.map((it) => {
    const share = new Fraction(amountOf(it)).div(it.target);
    return (share.compare(1) > 0 ? new Fraction(1) : share).mul(it.weight);
  });
  return rounded(
    total(parts)
      .mul(100)
      .div(total(indicators.map((it) => it.weight))),
  );
}

function treeOf(organisation, teams, users) {
  const matrix = JSON.parse(organisation.roleMatrix);
  const lineOf = (id) => {
    const team = teams.find((each) => each.id === id);
    return team ? [team, ...lineOf(team.parentId)] : [];
  };
  const userOf = (id) => users.find((user) => user.id === id);
  const may = (id, permission) =>
    userOf(id).active && JSON.parse(userOf(id).roles).some((r) => matrix[r].includes(permission));
  return {
    userOf,
    isWithin: (teamId, aboveId) => lineOf(teamId).some(({ id }) => id === aboveId),
    oversees: (userId, teamId) =>
      userId === organisation.ownerId || lineOf(teamId).some((team) => team.leaderId === userId),
    deciderOf: (teamId, permission, ...notThese) =>
      lineOf(teamId)
        .map((team) => team.leaderId)
        .find((id) => !notThese.includes(id) && may(id, permission)) ?? organisation.ownerId,
  };
}

function replayPlan(row, { events, reports, indicators, score }, tree, { zone, now, today }) {
  const dateAt = (at: number) => DateTime.fromMillis(at, { zone }).toISODate();
  const approval = events.find(({ kind }) => kind === 'approved');
  const closedAt = events.find(({ kind }) => kind === 'closed')?.at ?? Infinity;
  const beganAt = Math.max(approval.at, +DateTime.fromISO(row.startDate, { zone }));
  const ownerBefore = (at: number) => events.findLast((event) => event.at < at).ownerId;
  const ownerId = ownerBefore(Infinity);
  const lastEventOf = (report, before = Infinity) =>
    events.findLast((event) => event.reportId === report.id && event.at < before);
  const amountOf = (indicator, counts) =>
    total(
      reports.filter((r) => r.planIndicatorId === indicator.id && counts(r)).map((r) => r.amount),
    );
  const completed = (indicator, before?: number) =>
    amountOf(indicator, (report) => lastEventOf(report, before)?.kind === 'reportApproved');
  const days = daysFrom(row.startDate, row.endDate) + 1;
  const elapsedOn = (date: string) => Math.min(Math.max(daysFrom(row.startDate, date), 0), days);
  const expectedOn = (date: string) => rounded(new Fraction(100 * elapsedOn(date), days));

  const progress = progressOf(indicators, completed);
  const isRunning = beganAt <= now && now < closedAt;
  const expected = isRunning ? expectedOn(today) : null;
  const gap = minus(progress, expected);
  const reportDates = reports.map((report) => dateAt(report.createdAt));
  const quietSince = [dateAt(beganAt), ...reportDates].sort().at(-1);
  const quietDays = isRunning ? daysFrom(quietSince, today) : null;
  const approverOf = (...reporter) =>
    tree.deciderOf(row.departmentId, 'plan.approve', ownerId, ...reporter);
  const waiting = reports
    .filter((report) => !lastEventOf(report))
    .map((report) => ({ reviewerId: approverOf(report.reporterId), sentAt: report.createdAt }));
  const insiders = [
    ...[ownerId, row.createdBy, approval.actorId, approverOf(), ...JSON.parse(row.visibleUserIds)],
    ...waiting.map(({ reviewerId }) => reviewerId),
    closedAt <= now && tree.deciderOf(row.departmentId, 'score.give', ownerId),
  ];
  const isFinal = events.some(({ kind }) => kind === 'scored');
  const weeks = new Map();

  return {
    ...{ id: row.id, title: row.title, ownerId, departmentId: row.departmentId },
    ...{ endDate: row.endDate, isRunning, hasClosed: closedAt <= now },
    ...{ progress, expected, gap, quietDays, waiting },
    pace: isRunning ? paceOf(progress, gap) : null,
    silent: isRunning && progress < 100 && quietDays >= 14,
    forecast:
      isRunning && elapsedOn(today) >= 7
        ? progressOf(indicators, (it) => completed(it).mul(days).div(elapsedOn(today)))
        : null,
    ifApproved: progressOf(indicators, (it) =>
      completed(it).add(amountOf(it, (report) => !lastEventOf(report))),
    ),
    lastReport: reportDates.sort().at(-1) ?? null,
    indicators: indicators.map((it) => ({
      ...it,
      completed: completed(it),
      progress: progressOf([it], completed),
    })),
    decisions: events
      .filter(({ kind, at }) => /^report(Appr|Rej)/.test(kind) && now - at < 28 * DAY)
      .map(({ actorId, at, reportId }) => ({
        reviewerId: actorId,
        took: at - reports.find(({ id }) => id === reportId).createdAt,
      })),
    score: score?.finalAt ? { ...score, status: isFinal ? 'final' : 'sent' } : null,
    isSeenBy: (userId: string) =>
      row.visibility === 'all' ||
      insiders.includes(userId) ||
      JSON.parse(row.visibleDeptIds).some((id) =>
        tree.isWithin(tree.userOf(userId).departmentId, id),
      ),
    /** `null` when it ran at no instant of the week. */
    inWeek({ start, end, nextMonday }) {
      if (!weeks.has(start)) {
        const counts = Math.max(beganAt, start) < Math.min(closedAt, end, now + 1);
        const asOf = [nextMonday, today, closedAt <= now ? dateAt(closedAt) : today].sort()[0];
        const value = counts && {
          progress: progressOf(indicators, (it) => completed(it, end)),
          expected: expectedOn(asOf),
          ownerId: ownerBefore(end),
        };
        weeks.set(start, value || null);
      }
      return weeks.get(start);
    },
  };
}

/** Every plan that was ever approved, as it stands at the clock's present. */
export async function replayHistory({ store: { db }, clock }, weekCount: number) {
  const all = (table: string, order = 'id') =>
    db.selectFrom(table).selectAll().orderBy(order).execute();
  const [organisation] = await all('organisations');
  const [teams, users] = [await all('departments'), await all('users')];
  const [events, reports] = [await all('planEvents', 'seq'), await all('reports')];
  const [indicators, scores] = [await all('planIndicators', 'position'), await all('scores')];
  const tree = treeOf(organisation, teams, users);
  const now = clock.now();
  const local = DateTime.fromMillis(now, { zone: organisation.timeZone });
  const moment = { zone: organisation.timeZone, now, today: local.toISODate() };

  const plans = (await all('plans'))
    .filter(({ id }) => events.some((event) => event.planId === id && event.kind === 'approved'))
    .map((row) => {
      const own = (rows) => rows.filter(({ planId }) => planId === row.id);
      const records = { events: own(events), reports: own(reports), indicators: own(indicators) };
      return replayPlan(row, { ...records, score: own(scores)[0] }, tree, moment);
    });
  // One more than is shown, to compare the oldest with.
  const weeks = Array.from({ length: weekCount + 1 }, (_, index) => {
    const monday = local.startOf('week').minus({ weeks: weekCount - index });
    const next = monday.plus({ weeks: 1 });
    return { monday: monday.toISODate(), start: +monday, end: +next, nextMonday: next.toISODate() };
  });
  return { ...tree, ...moment, local, teams, users, plans, weeks };
}
