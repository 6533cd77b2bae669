import { zodResolver } from '@hookform/resolvers/zod';
import type { PlanDetail, PlanInput } from '@pacemark/domain/contract/plans';
import { weightRefusal } from '@pacemark/domain/weights';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ApiError } from '@/api/client';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { PersonField } from '@/features/organisation/pickers';
import { Button } from '@/ui/Button';
import { FormDate, FormText, showFieldErrors } from '@/ui/form';
import { FormPage } from '@/ui/FormPage';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/overlays';
import { SideBySide } from '@/ui/SideBySide';
import { useUnsavedGuard } from '@/ui/unsaved-guard';
import { IndicatorFields, WeightHint } from './IndicatorFields';
import { planForm, type PlanForm, type PlanValues } from './plan-form';
import { VisibilityFields } from './VisibilityFields';

function OwnerField({ form }: { form: PlanForm }) {
  const { value, onChange } = useController({ control: form.control, name: 'owner' }).field;
  return (
    <PersonField
      label="Owner"
      hint="They report on it, and are appraised on it."
      only={{ reach: 'plan' }}
      value={value}
      onChange={onChange}
    />
  );
}

function useSaving(form: PlanForm, plan: PlanDetail | undefined) {
  const navigation = useNavigation();
  const leave = useUnsavedGuard(form.formState.isDirty);
  // Kept, so that a new plan whose submission fails is not created a second time.
  const [savedId, setSavedId] = useState(plan?.id);
  const options = { onError: (error: ApiError) => void showFieldErrors(form, error) };
  const create = useWrite('POST /plans', options);
  const update = useWrite('PATCH /plans/:id', options);
  const submitPlan = useWrite('POST /plans/:id/submit', { done: 'Submitted for approval.' });

  async function store(body: PlanInput) {
    const saved = await (savedId
      ? update.send({ params: { id: savedId }, body })
      : create.send({ body }));
    if (saved) setSavedId(saved.id);
    return saved?.id;
  }
  const show = (id: string) =>
    leave(() =>
      navigation.dispatch(
        plan ? StackActions.popTo('Plan', { id }) : StackActions.replace('Plan', { id }),
      ),
    );
  const pointToErrors = () => showToast('Check the marked fields.', 'failure');

  return {
    save: form.handleSubmit(async (body) => {
      const id = await store(body);
      if (id) show(id);
    }, pointToErrors),
    submit: form.handleSubmit(async (body) => {
      const refusal = weightRefusal(body.indicators.map(({ weight }) => weight));
      if (refusal) return showToast(refusal, 'failure');
      const id = await store(body);
      if (id && (await submitPlan.send({ params: { id } }))) show(id);
    }, pointToErrors),
  };
}

export function PlanEditor({ plan, initial }: { plan?: PlanDetail; initial: PlanValues }) {
  const form: PlanForm = useForm({ defaultValues: initial, resolver: zodResolver(planForm) });
  const { save, submit } = useSaving(form, plan);
  const { control, formState } = form;
  const mayPlan = useMe().membership.permissions.includes('plan.create');
  const isUnlocked = plan?.actions.includes('editTerms') ?? true;
  const busy = formState.isSubmitting;

  const footer = isUnlocked ? (
    <>
      <WeightHint form={form} />
      <SideBySide leastWidth={84}>
        <Button label="Save draft" disabled={busy} onPress={save} />
        <Button primary label="Submit" busy={busy} onPress={submit} />
      </SideBySide>
    </>
  ) : (
    <Button primary label="Save" busy={busy} onPress={save} />
  );

  return (
    <FormPage title={plan ? 'Edit plan' : 'New plan'} footer={footer}>
      {plan?.rejectionReason ? (
        <Notice accent="red" icon="x-circle">
          Rejected: {plan.rejectionReason}
        </Notice>
      ) : null}
      <FormText control={control} name="title" label="Title" autoFocus />
      <FormText control={control} name="description" label="Description (optional)" multiline />
      {isUnlocked ? (
        <>
          <SideBySide leastWidth={150}>
            <FormDate control={control} name="startDate" label="Start date" />
            <FormDate control={control} name="endDate" label="End date" />
          </SideBySide>
          {mayPlan && <OwnerField form={form} />}
          <View className="pt-2">
            <IndicatorFields form={form} />
          </View>
        </>
      ) : (
        <Notice accent="sand" icon="lock">
          The owner, dates and indicators were locked when the plan was submitted.
        </Notice>
      )}
      {(plan?.actions.includes('changeVisibility') ?? true) && <VisibilityFields form={form} />}
    </FormPage>
  );
}
