import { zodResolver } from '@hookform/resolvers/zod';
import { date } from '@pacemark/domain/contract/fields';
import type { PeriodQuery, ResultPeriod } from '@pacemark/domain/contract/insights-fields';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { FormDate } from '@/ui/form';
import { SectionLabel } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

export const PERIOD_LABELS: Record<ResultPeriod, string> = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisQuarter: 'This quarter',
  lastQuarter: 'Last quarter',
  thisYear: 'This year',
  lastYear: 'Last year',
};
const OPTIONS = Object.entries(PERIOD_LABELS).map(([value, label]) => ({
  value: value as ResultPeriod,
  label,
}));

const dates = z.object({ from: date, to: date }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'The last day cannot be before the first.',
});

interface Props {
  period: ResultPeriod | undefined;
  /** The dates that are shown now. */
  from: string;
  to: string;
  onChoose: (query: PeriodQuery) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, from, to, onChoose, onClose }: Props) {
  const { control, handleSubmit } = useForm({
    defaultValues: { from, to },
    resolver: zodResolver(dates),
  });
  function choose(query: PeriodQuery) {
    onChoose(query);
    onClose();
  }
  return (
    <Sheet
      title="Period"
      onClose={onClose}
      footer={<Button primary label="Show these dates" onPress={handleSubmit(choose)} />}
    >
      <Choice
        label="Period"
        options={OPTIONS}
        value={period}
        onChange={(chosen) => choose({ period: chosen })}
      />
      <SectionLabel title="Or choose dates" />
      <FormDate control={control} name="from" label="First day" />
      <FormDate control={control} name="to" label="Last day" />
    </Sheet>
  );
}
