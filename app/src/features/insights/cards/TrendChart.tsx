import type { Trend, TrendWeek } from '@pacemark/domain/contract/insights-trends';
import { useState } from 'react';
import { LineChart } from '@/charts/LineChart';
import { Legend, OVERLAY_PENS } from '@/charts/marks';
import { Readout } from '@/charts/Readout';
import { formatDay } from '@/format/dates';
import { countOf, formatChange, formatPercent } from '@/format/numbers';
import { Strong } from '@/ui/Text';
import { Nothing } from '../InsightCard';
import { phrases } from '../wording';

/** Labels for a chart of these Mondays, the current week last. */
export function weekLabels(weekStarts: readonly string[]) {
  const last = weekStarts.length - 1;
  const labelAt = (at: number) => ({ at, text: formatDay(weekStarts[at] ?? '') });
  return [
    { at: last, text: 'This week' },
    ...[0, 1, 2].map((third) => labelAt(Math.round((last * third) / 3))),
  ];
}

function detailOf({ expected, work, mix }: TrendWeek, closed: number): string {
  if (expected === null) return 'No plan ran that week.';
  const change =
    work === null || mix === null
      ? 'No plan also ran the week before'
      : phrases(`Work ${formatChange(work)}`, `plans starting or ending ${formatChange(mix)}`);
  return closed > 0 ? `${change}\nIncludes ${countOf(closed, 'plan')} now closed` : change;
}

interface Props {
  trend: Trend & { overlays?: { name: string; items: TrendWeek[] }[] };
  onOpenWeek: (weekStart: string) => void;
}

export function TrendChart({ trend: { items, closedThisWeek, overlays = [] }, onOpenWeek }: Props) {
  // Kept by date, so that it stays on its week when the range changes.
  const [weekStart, setWeekStart] = useState<string>();
  const week = items.find((each) => each.weekStart === weekStart) ?? items.at(-1);
  if (!week || items.every(({ plans }) => plans === 0)) {
    const hint = `No plan that you can see ran in these ${items.length} weeks.`;
    return <Nothing icon="trending-up" title="No data" hint={hint} />;
  }
  const index = items.indexOf(week);
  const isCurrent = index === items.length - 1;
  const laidOver = OVERLAY_PENS.flatMap((pen, place) => {
    const overlay = overlays[place];
    return overlay ? [{ pen, label: overlay.name, values: overlay.items.map(averageOf) }] : [];
  });
  const main = { pen: 'main' as const, label: 'Average', values: items.map(averageOf) };
  const guide = {
    pen: 'guide' as const,
    label: 'Even pace',
    values: items.map(({ expected }) => expected),
  };
  // The legend doubles as the chosen week's values.
  const legend = [main, guide, ...laidOver].map(({ pen, label, values }) => ({
    pen,
    label: `${label} ${formatPercent(values[index] ?? null)}`,
  }));
  const when = isCurrent ? 'This week' : `Week of ${formatDay(week.weekStart)}`;
  const headline = `${when}: ${formatPercent(week.average)}`;
  const coverage = week.plans > 0 ? ` over ${countOf(week.plans, 'plan')}` : '';
  const detail = detailOf(week, isCurrent ? closedThisWeek : 0);
  const spoken = [headline + coverage, ...legend.slice(1).map(({ label }) => label), detail];
  const known = main.values.filter((value) => value !== null);
  const span = `from ${formatPercent(known[0] ?? null)} to ${formatPercent(known.at(-1) ?? null)}`;
  return (
    <>
      <LineChart
        label={`Average progress over ${items.length} weeks, ${span}`}
        series={[guide, ...laidOver, main]}
        xLabels={weekLabels(items.map((each) => each.weekStart))}
        cursor={{
          index,
          spoken: spoken.join('. '),
          onChange: (chosen) => setWeekStart(items[chosen]?.weekStart),
        }}
      />
      <Legend entries={legend} />
      <Readout
        title={
          <>
            <Strong>{headline}</Strong>
            {coverage}
          </>
        }
        detail={detail}
        onPress={week.plans > 0 ? () => onOpenWeek(week.weekStart) : undefined}
      />
    </>
  );
}

const averageOf = ({ average }: TrendWeek) => average;
