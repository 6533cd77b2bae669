import { zodResolver } from '@hookform/resolvers/zod';
import type { MeetingDetail } from '@pacemark/domain/contract/meetings';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import type { ApiError } from '@/api/client';
import { useOpeningRead } from '@/api/opening-read';
import { useApi } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { namedPerson, PersonPicker } from '@/features/organisation/pickers';
import type { WithParams } from '@/navigation/screen-table';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { FormDate, FormText, showFieldErrors } from '@/ui/form';
import { FormPage } from '@/ui/FormPage';
import { UnloadedPage } from '@/ui/Page';
import { PickedField } from '@/ui/PickedField';
import { SideBySide } from '@/ui/SideBySide';
import { useUnsavedGuard } from '@/ui/unsaved-guard';
import { meetingForm, valuesOfMeeting } from './meeting-form';

function MeetingEditor({ meeting }: { meeting?: MeetingDetail }) {
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: valuesOfMeeting(meeting),
    resolver: zodResolver(meetingForm),
  });
  const { control, formState } = form;
  const time = useController({ control, name: 'time' });
  const attendees = useController({ control, name: 'attendeeIds' });
  const leave = useUnsavedGuard(formState.isDirty);
  const options = {
    done: 'Meeting saved.',
    onError: (error: ApiError) => void showFieldErrors(form, error),
  };
  const create = useWrite('POST /meetings', options);
  const update = useWrite('PATCH /meetings/:id', options);

  const save = form.handleSubmit(async (body) => {
    const saved = await (meeting
      ? update.send({ params: { id: meeting.id }, body })
      : create.send({ body }));
    if (!saved) return;
    const show = StackActions[meeting ? 'popTo' : 'replace']('Meeting', { id: saved.id });
    leave(() => navigation.dispatch(show));
  });

  return (
    <FormPage
      title={meeting ? 'Edit meeting' : 'New meeting'}
      footer={<Button primary label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormText control={control} name="title" label="Title" autoFocus={!meeting} />
      <SideBySide leastWidth={150}>
        <FormDate control={control} name="date" label="Date" />
        <DateField
          mode="time"
          label="Time"
          error={time.fieldState.error?.message}
          value={time.field.value}
          onChange={time.field.onChange}
        />
      </SideBySide>
      <PickedField
        label="Attendees"
        hint="Only they and you see the meeting. Each is asked to confirm the minutes."
        error={attendees.fieldState.error?.message}
        action="Choose attendees"
        value={attendees.field.value}
        onChange={attendees.field.onChange}
      >
        {(picker, toggle) => (
          <PersonPicker {...picker} onPick={(person) => toggle(namedPerson(person))} />
        )}
      </PickedField>
      <FormText
        control={control}
        name="minutes"
        label="Minutes"
        hint={meeting && 'If you change them, everyone is asked to confirm again.'}
        multiline

        style={{ minHeight: 160 }}
      />
    </FormPage>
  );
}

export function NewMeetingScreen() {
  return <MeetingEditor />;
}

export function EditMeetingScreen({ route }: WithParams<{ id: string }>) {
  const read = useOpeningRead(useApi('GET /meetings/:id', { params: { id: route.params.id } }));
  if (!read.data) return <UnloadedPage title="Edit meeting" width="form" read={read} />;
  return <MeetingEditor meeting={read.data} />;
}
