import { zodResolver } from '@hookform/resolvers/zod';
import { amount } from '@pacemark/domain/contract/fields';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { reportInput } from '@pacemark/domain/contract/reports';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { dotted } from '@/format/labels';
import { formatAmount, formatNumber, fromTyped, typedNumber } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { Field } from '@/ui/Field';
import { FormText, showFieldErrors } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';

const reportForm = reportInput.extend({ amount: typedNumber(amount) });

export function ReportSheet({ plan, onClose }: { plan: PlanDetail; onClose: () => void }) {
  const form = useForm({
    defaultValues: { planIndicatorId: plan.indicators[0]?.id, amount: '', note: '' },
    resolver: zodResolver(reportForm),
  });
  const { control, formState } = form;
  const { value: chosenId, onChange: choose } = useController({
    control,
    name: 'planIndicatorId',
  }).field;
  const indicator = plan.indicators.find(({ id }) => id === chosenId);
  const understood = fromTyped(useWatch({ control, name: 'amount' }));
  const report = useWrite('POST /plans/:id/reports', {
    done: 'Report sent for approval.',
    onError: (error) => void showFieldErrors(form, error),
  });
  const submit = form.handleSubmit(async (body) => {
    if (await report.send({ params: { id: plan.id }, body })) onClose();
  });

  const soFar =
    indicator &&
    dotted(
      `${formatNumber(indicator.completed)} of ${formatAmount(indicator.target, indicator.unit)} approved`,
      indicator.pending > 0 && `${formatNumber(indicator.pending)} waiting`,
    );
  return (
    <Sheet
      title="Report progress"
      dirty={Boolean(formState.dirtyFields.amount ?? formState.dirtyFields.note)}
      onClose={onClose}
      footer={<Button primary label="Send report" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Field label="Indicator" hint={soFar}>
        <Choice
          label="Indicator"
          options={plan.indicators.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosenId}
          onChange={choose}
        />
      </Field>
      <FormText
        control={control}
        name="amount"
        label="Amount in this batch"
        hint={
          understood === null
            ? 'What is new since your last report, not the total.'
            : `Adds ${formatAmount(understood, indicator?.unit ?? '')} once approved.`
        }
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <FormText control={control} name="note" label="Note (optional)" multiline />
    </Sheet>
  );
}
