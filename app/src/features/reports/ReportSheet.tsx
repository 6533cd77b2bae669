import { zodResolver } from '@hookform/resolvers/zod';
import { amount } from '@pacemark/domain/contract/fields';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { reportInput } from '@pacemark/domain/contract/reports';
import { limits } from '@pacemark/domain/limits';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { FileRef } from '@/api/files/file-ref';
import { send, useSendingProgress } from '@/api/outbox/outbox';
import { FileChooser } from '@/features/attachments/FileChooser';
import { UploadProgress } from '@/features/attachments/UploadProgress';
import { useUnsentOf } from '@/features/outbox/UnsentItems';
import { dotted } from '@/format/labels';
import { countOf, formatAmount, formatNumber, fromTyped, typedNumber } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { Field, FieldError } from '@/ui/Field';
import { FormText } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';

const reportForm = reportInput
  .omit({ attachmentIds: true })
  .extend({ amount: typedNumber(amount) });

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
  const [files, setFiles] = useState<FileRef[]>([]);
  const [fault, setFault] = useState<string | null>(null);
  const fraction = useSendingProgress()?.fraction;
  const queued = useUnsentOf(plan.id, 'report').filter(
    ({ message, refusal }) =>
      refusal === null && message.kind === 'report' && message.report.planIndicatorId === chosenId,
  );
  const submit = form.handleSubmit(async (report) => {
    const about = { planId: plan.id, planTitle: plan.title };
    const measure = { indicatorName: indicator?.name ?? '', unit: indicator?.unit ?? '' };
    const failure = await send({ kind: 'report', ...about, ...measure, report }, files);
    if (failure) setFault(failure);
    else onClose();
  });

  const soFar =
    indicator &&
    dotted(
      `${formatNumber(indicator.completed)} of ${formatAmount(indicator.target, indicator.unit)} approved`,
      indicator.pending > 0 && `${formatNumber(indicator.pending)} waiting`,
      queued.length > 0 && !formState.isSubmitting && `${countOf(queued.length, 'report')} queued`,
    );
  return (
    <Sheet
      title="Report progress"
      dirty={
        Boolean(formState.dirtyFields.amount ?? formState.dirtyFields.note) || files.length > 0
      }
      onClose={onClose}
      footer={
        <View className="gap-2">
          {formState.isSubmitting ? (
            files.length > 0 && fraction !== undefined && <UploadProgress fraction={fraction} />
          ) : (
            <FieldError message={fault ?? undefined} />
          )}
          <Button primary label="Send report" busy={formState.isSubmitting} onPress={submit} />
        </View>
      }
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
        onSubmitEditing={() => void (formState.isSubmitting || submit())}
      />
      <FormText control={control} name="note" label="Note (optional)" multiline />
      <FileChooser
        label="Attachments (optional)"
        files={files}
        most={limits.attachmentsPerRecord}
        onChange={setFiles}
      />
    </Sheet>
  );
}
