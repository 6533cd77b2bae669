import { zodResolver } from '@hookform/resolvers/zod';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { HOURS_TO_REPLY, scoreInput, type Score } from '@pacemark/domain/contract/scores';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { IndicatorList } from '@/features/plans/IndicatorList';
import { formatPeriod } from '@/format/dates';
import { dotted } from '@/format/labels';
import { countOf, formatPercent, toTyped, typedNumber } from '@/format/numbers';
import type { WithParams } from '@/navigation/screen-table';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { FormText } from '@/ui/form';
import { FormPage } from '@/ui/FormPage';
import { Notice } from '@/ui/Notice';
import { confirm } from '@/ui/overlays';
import { Page, UnloadedPage } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { SideBySide } from '@/ui/SideBySide';
import { EmptyState } from '@/ui/states';
import { useUnsavedGuard } from '@/ui/unsaved-guard';
import { useScore } from './score';
import { SentScore } from './ScoreCard';

const HEADER = { title: 'Appraisal', width: 'form' } as const;
const schema = z.object({
  value: typedNumber(scoreInput.shape.value),
  comment: scoreInput.shape.comment,
});

function AppraisalForm({ plan, draft }: { plan: PlanDetail; draft: Score | null }) {
  const navigation = useNavigation();
  const me = useMe();
  const { control, handleSubmit, formState } = useForm({
    values: { value: draft ? toTyped(draft.value) : '', comment: draft?.comment ?? '' },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
  });
  const leave = useUnsavedGuard(formState.isDirty);
  const writes = {
    draft: useWrite('POST /plans/:id/score', { done: 'Draft saved. Only you can see it.' }),
    sent: useWrite('POST /plans/:id/score', { done: 'Score sent.' }),
  };
  const confirmSending = (value: number) =>
    confirm({
      title: `Send ${value} to ${plan.ownerName}?`,
      message: `A sent score cannot be changed. It becomes final after one reply, or in ${HOURS_TO_REPLY} hours.`,
      action: 'Send',
    });
  const saveAs = (status: keyof typeof writes) =>
    handleSubmit(async (values) => {
      if (status === 'sent' && !(await confirmSending(values.value))) return;
      const request = { params: { id: plan.id }, body: { ...values, status } };
      if (await writes[status].send(request)) leave(() => navigation.goBack());
    });
  const isBlocked = plan.pendingReports > 0;
  return (
    <FormPage
      title={HEADER.title}
      subtitle={dotted(plan.ownerName, plan.title, formatPeriod(plan, me.membership.today))}
      footer={
        <SideBySide>
          <Button label="Save draft" busy={writes.draft.isPending} onPress={saveAs('draft')} />
          <Button
            primary
            accent={isBlocked ? undefined : 'violet'}
            label="Send score"
            busy={writes.sent.isPending}
            disabled={isBlocked}
            onPress={saveAs('sent')}
          />
        </SideBySide>
      }
    >
      {isBlocked && (
        <Notice accent="yellow" icon="clock">
          {countOf(plan.pendingReports, 'waiting report')} must be decided before the score can be
          sent.
        </Notice>
      )}
      {plan.ownerId === me.id && (
        <Notice accent="sand">This is your own plan, so it will show as self-scored.</Notice>
      )}
      <View className="flex-row gap-4">
        <FormText
          control={control}
          name="value"
          label="Score"
          hint="From 0 to 100"
          inputMode="numeric"
          autoFocus
          className="flex-1"
        />
        <View className="flex-1 pt-6">
          <Figure value={formatPercent(plan.progress)} label="of the plan was done" />
        </View>
      </View>
      <FormText control={control} name="comment" label="Comment" multiline />
      <Section title="Results">
        <IndicatorList plan={plan} />
      </Section>
    </FormPage>
  );
}

export function AppraisalScreen({ route: { params } }: WithParams<{ id: string }>) {
  const planRead = useApi('GET /plans/:id', { params: { id: params.id } });
  const scoreRead = useScore(params.id);
  const [plan, score] = [planRead.data, scoreRead.data];
  if (!plan) return <UnloadedPage {...HEADER} read={planRead} />;
  if (score === undefined) return <UnloadedPage {...HEADER} read={scoreRead} />;
  const isSent = score !== null && score.status !== 'draft';
  if (!isSent && plan.actions.includes('score')) return <AppraisalForm plan={plan} draft={score} />;
  return (
    <Page {...HEADER} subtitle={dotted(plan.ownerName, plan.title)}>
      {isSent ? (
        <SentScore plan={plan} score={score} />
      ) : (
        <EmptyState
          icon="lock"
          title="You cannot score this plan"
          hint="A plan is scored once it has closed, by the leader who decides it."
        />
      )}
    </Page>
  );
}
