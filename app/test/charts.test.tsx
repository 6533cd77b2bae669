import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { pathThrough, placeLabels, scaleOf } from '@/charts/geometry';
import { PaceBar } from '@/charts/PaceBar';
import { ScatterChart } from '@/charts/ScatterChart';
import { TrendChart } from '@/features/insights/cards/TrendChart';
import { ExportButton } from '@/features/insights/ExportButton';
import { stepsOf } from '@/features/insights/plan-steps';
import { me } from './support/records';
import { refusal, renderScreen, serve } from './support/render';

const mockWrite = jest.fn();
jest.mock('expo-file-system', () => {
  const standIn = require('./support/file-system');
  class File extends standIn.File {
    write = async (bytes) => mockWrite(this.uri, bytes);
  }
  return { ...standIn, File };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

const same = (value: number) => value;
/** So that the plot runs from x = 34 to x = 334. */
const layOut = () =>
  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 342 } } });
const at = (x: number, y: number) => ({
  nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
});

/** A finger that goes down at the first point, moves through the rest, and lifts. */
async function drag(chart, ...points: [number, number][]) {
  await fireEvent(chart, 'responderGrant', at(...points[0]));
  for (const point of points.slice(1)) await fireEvent(chart, 'responderMove', at(...point));
  const letsScroll = chart.props.onResponderTerminationRequest();
  await fireEvent(chart, 'responderRelease', at(...points.at(-1)));
  return { letsScroll };
}

describe('geometry', () => {
  test('a week with no data is a gap in the line, not a 0', () => {
    const data = [10, 20, null, 40, 50].map((y, x) => ({ x, y }));
    expect(pathThrough(data, { x: same, y: same })).toBe('M0,10L1,20M3,40L4,50');
  });

  test('labels stay inside the chart, and the less important of two that touch is dropped', () => {
    const labels = [
      { at: 100, text: '31 Mar' },
      { at: 95, text: 'Today' },
      { at: 0, text: '1 Jan' },
    ];
    const placed = placeLabels(labels, scaleOf(100, 0, 300), 300);
    expect(placed.map(({ text }) => text)).toEqual(['31 Mar', '1 Jan']);
    expect(placed.every(({ centre, half }) => centre >= half && centre + half <= 300)).toBe(true);
  });
});

describe('a plan’s steps', () => {
  const stepsFor = (today: string, progress: number, ...events) =>
    stepsOf(
      {
        startDate: '2027-01-01',
        endDate: '2027-03-31',
        progress,
        history: events.map(([kind, date, progress]) => ({ kind, date, progress })),
      } as any,
      today,
    ).map(({ elapsed, progress }) => [elapsed, progress]);

  test('a day’s approvals make one step, a take-back steps down, and the line ends today', () => {
    const steps = stepsFor(
      '2027-02-15',
      20,
      ['reportApproved', '2027-01-11', 10],
      ['reportApproved', '2027-01-11', 100],
      ['reportRejected', '2027-01-15', 100],
      ['reportTakenBack', '2027-01-21', 20],
    );
    expect(steps).toEqual([
      [10, 100],
      [20, 20],
      [45, 20],
    ]);
  });

  test('the line ends where the plan closed, with what was approved afterwards', () => {
    const events = [
      ['closed', '2027-01-31', 0],
      ['reportApproved', '2027-02-03', 30],
    ];
    expect(stepsFor('2027-06-01', 30, ...events)).toEqual([[30, 30]]);
  });
});

describe('the trend', () => {
  const week = (weekStart: string, average: number | null, work = null, mix = null) => ({
    weekStart,
    plans: average === null ? 0 : 4,
    expected: average === null ? null : 50,
    average,
    work,
    mix,
  });
  const items = [
    week('2027-01-25', null),
    week('2027-02-01', 70),
    week('2027-02-08', 80, 10, 0),
    week('2027-02-15', 64, 0, -16),
  ];
  async function openTrend() {
    const onOpenWeek = jest.fn();
    await renderScreen(
      <TrendChart trend={{ items, closedThisWeek: 0 } as any} onOpenWeek={onOpenWeek} />,
    );
    await layOut();
    const name = 'Average progress over 4 weeks, from 70.0% to 64.0%';
    return { chart: screen.getByRole('adjustable', { name }), onOpenWeek };
  }

  test('a screen reader steps through its weeks, and stops at the ends', async () => {
    const { chart } = await openTrend();
    const step = (actionName: string) =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    await step('increment');
    expect(chart).toHaveAccessibilityValue({
      text: /^This week: 64\.0% over 4 plans\. Even pace 50\.0%\. Work\s0\.0 .*−16\.0$/,
    });
    for (let swipes = 0; swipes < 5; swipes++) await step('decrement');
    expect(chart).toHaveAccessibilityValue({ text: /^Week of 25 Jan: No data/ });
  });

  test('a tap or a sideways drag chooses a week, and a drag down is left to the page', async () => {
    const { chart, onOpenWeek } = await openTrend();
    await drag(chart, [140, 50]);
    expect(screen.getByText('Week of 1 Feb: 70.0%')).toBeOnTheScreen();
    expect(await drag(chart, [330, 50], [331, 70], [40, 90])).toEqual({ letsScroll: true });
    expect(screen.getByText('Week of 1 Feb: 70.0%')).toBeOnTheScreen();
    expect(await drag(chart, [140, 50], [160, 52], [230, 90])).toEqual({ letsScroll: false });
    await fireEvent.press(screen.getByText('Week of 8 Feb: 80.0%'));
    expect(onOpenWeek).toHaveBeenCalledWith('2027-02-08');
  });
});

test('a tap on the scatter chooses the nearest point, in both directions', async () => {
  const cursor = { index: 0, spoken: '', onChange: jest.fn() };
  const points = [10, 50, 90].map((y) => ({ x: 50, y }));
  await renderScreen(<ScatterChart label="Scores" points={points} cursor={cursor} />);
  await layOut();
  await drag(screen.getByRole('adjustable'), [184, 20]);
  expect(cursor.onChange).toHaveBeenCalledWith(2);
});

test.each([false, true])('a bar says what it shows (animated: %s)', async (animated) => {
  await renderScreen(
    <PaceBar progress={44} ifApproved={53} expected={50} accent="green" animated={animated} />,
  );
  const name = '44.0% done, 53.0% if approved, even pace 50.0%';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

describe('export', () => {
  async function pressExport(answer: Response) {
    const requests = serve({ 'GET /departments/sales/insights/people': answer });
    await renderScreen(
      <ExportButton
        subject="../R&D / 王"
        rows="people"
        route="GET /departments/:id/insights/people"
        request={{ params: { id: 'sales' }, query: { sort: 'score' } }}
      />,
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Export people as CSV' }));
    return requests;
  }

  test('the server’s bytes go to the share sheet unchanged, under a safe name', async () => {
    const bytes = [...Buffer.from('\uFEFFName\r\nZoë 王\r\n')];
    const requests = await pressExport(new Response(Buffer.from(bytes)));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const uri = `file:///cache/opened/R&D-王-people-${me.membership.today}.csv`;
    expect(requests[0].url).toMatch(/\?sort=score&format=csv$/);
    expect(mockWrite.mock.calls.map(([to, written]) => [to, [...written]])).toEqual([[uri, bytes]]);
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  });

  test('a refusal is shown, and nothing is shared', async () => {
    await pressExport(refusal(403, 'This is for the team’s leaders.'));
    expect(await screen.findByText('This is for the team’s leaders.')).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
