import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { pointScale } from '@pacemark/domain/decimal';
import { elapsedIn, expectedOf } from '@pacemark/domain/pace';
import { hasEnded } from '@pacemark/domain/plan-rules';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { Legend } from '@/charts/marks';
import { Readout } from '@/charts/Readout';
import { StepChart } from '@/charts/StepChart';
import { formatDay } from '@/format/dates';
import { dotted, markOf } from '@/format/labels';
import { countOf, formatPercent } from '@/format/numbers';
import { Strong } from '@/ui/Text';
import { BandCard } from './InsightCard';
import { stepsOf, type Step } from './plan-steps';
import { formatGap } from './wording';

function describe(plan: PlanDetail, step: Step, isLatest: boolean) {
  const expected = expectedOf(elapsedIn(plan, step.date));
  const gap = pointScale.fromScaled(pointScale.toScaled(step.progress) - expected);
  const latest = hasEnded(plan.status) ? 'Result' : 'Today';
  const { pendingReports, ifApproved } = plan;
  const waiting = `${countOf(pendingReports, 'report')} waiting: ${formatPercent(ifApproved)} if approved`;
  const standing = `${formatPercent(step.progress)} against an even pace of ${formatPercent(pointScale.fromScaled(expected))}`;
  return {
    when: isLatest ? latest : formatDay(step.date),
    outcome: step.date < plan.startDate ? `starts ${formatDay(plan.startDate)}` : formatGap(gap),
    detail: isLatest && pendingReports > 0 ? `${standing}\n${waiting}` : standing,
  };
}

export function PlanProgressCard({ plan }: { plan: PlanDetail }) {
  const { today } = useMe().membership;
  const [chosenDate, setChosenDate] = useState<string>();
  const steps = stepsOf(plan, today);
  const step = steps.find(({ date }) => date === chosenDate) ?? steps.at(-1);
  if (!step) return null;
  const { days, elapsed } = elapsedIn(plan, today);
  const { when, outcome, detail } = describe(plan, step, step === steps.at(-1));
  const title = `${formatPercent(plan.progress)} done`;
  const forecast = plan.forecast === null ? null : `${formatPercent(plan.forecast)} at this pace`;
  return (
    <BandCard
      title={title}
      testID="plan-progress"
      accent={markOf(plan).accent}
      terms={['Even pace', 'Gap', 'At this pace', 'Bars']}
    >
      <StepChart
        label={dotted(`Approved progress by day: ${title}`, forecast)}
        days={days}
        steps={steps.map((each) => ({ x: each.elapsed, y: each.progress }))}
        forecast={plan.forecast}
        xLabels={[
          { at: 0, text: formatDay(plan.startDate) },
          { at: days, text: formatDay(plan.endDate) },
          ...(plan.pace ? [{ at: elapsed, text: 'Today' }] : []),
        ]}
        cursor={{
          index: steps.indexOf(step),
          spoken: `${when}: ${outcome}. ${detail}`,
          onChange: (index) => setChosenDate(steps[index]?.date),
        }}
      />
      <Legend
        entries={[
          { pen: 'guide', label: 'Even pace' },
          ...(forecast ? [{ pen: 'forecast' as const, label: forecast }] : []),
        ]}
      />
      <Readout
        title={
          <>
            {when}: <Strong>{outcome}</Strong>
          </>
        }
        detail={detail}
      />
    </BandCard>
  );
}
