import { zodResolver } from '@hookform/resolvers/zod';
import {
  displayName,
  inviteCode,
  organisationName,
  type JoinRequest,
  type Me,
} from '@pacemark/domain/contract/account';
import { useLinkingURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import type { ApiError } from '@/api/client';
import { useWrite } from '@/api/writes';
import { SignOutButton } from '@/features/settings/SignOutButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Chips';
import { FormText, showFieldErrors } from '@/ui/form';
import { Logo } from '@/ui/Logo';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { EmptyState } from '@/ui/states';
import { readInviteLink, type Invite } from './invite-link';

const WAYS = [
  { value: 'create', label: 'Create' },
  { value: 'join', label: 'Join' },
] as const;
type Way = (typeof WAYS)[number]['value'];

const codeOrLink = z
  .string()
  .overwrite((text) => readInviteLink(text)?.inviteCode ?? text)
  .pipe(inviteCode);

const SCHEMAS = {
  create: z.object({ displayName, name: organisationName, inviteCode: z.string() }),
  join: z.object({ displayName, name: z.string(), inviteCode: codeOrLink }),
};

function EntryForm({ me, invite }: { me: Me; invite: Invite | null }) {
  const meansToJoin = !me.canCreateOrganisation || invite !== null || me.joinRequest !== null;
  const [way, setWay] = useState<Way>(meansToJoin ? 'join' : 'create');
  const form = useForm({
    defaultValues: { displayName: me.displayName, name: '', inviteCode: invite?.inviteCode ?? '' },
    resolver: zodResolver(SCHEMAS[way] as typeof SCHEMAS.create),
  });
  const atFields = { onError: (error: ApiError) => showFieldErrors(form, error) };
  const rename = useWrite('PATCH /me', atFields);
  const create = useWrite('POST /orgs', atFields);
  const join = useWrite('POST /orgs/join', atFields);

  const submit = form.handleSubmit(async (values) => {
    if (!(await rename.send({ body: { displayName: values.displayName } }))) return;
    if (way === 'create') {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      await create.send({ body: { name: values.name, timeZone } });
    } else {
      const { departmentId } = readInviteLink(form.getValues('inviteCode')) ?? invite ?? {};
      await join.send({ body: { inviteCode: values.inviteCode, departmentId } });
    }
  });
  const last = { control: form.control, onSubmitEditing: () => void submit() };

  return (
    <Card face="gap-4 bg-card p-4">
      <FormText
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoFocus
      />
      {me.canCreateOrganisation && (
        <Choice label="Create or join" options={WAYS} value={way} onChange={setWay} />
      )}
      {way === 'create' ? (
        <FormText
          key={way}
          {...last}
          name="name"
          label="Organisation name"
          hint="You become its owner."
        />
      ) : (
        <FormText
          key={way}
          {...last}
          name="inviteCode"
          label="Invite code"
          hint="Your leader or the organisation’s owner has it."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Button
        primary
        label={way === 'create' ? 'Create organisation' : 'Ask to join'}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}

function Waiting({ request }: { request: JoinRequest }) {
  const cancel = useWrite('POST /orgs/join/cancel');
  return (
    <Card accent="yellow">
      <EmptyState
        icon="clock"
        accent="yellow"
        title={`Waiting for ${request.organisationName}`}
        hint="Your request has been sent. The app opens as soon as it is approved."
      >
        <Button
          flat
          label="Cancel request"
          busy={cancel.isPending}
          onPress={() => cancel.send({})}
        />
      </EmptyState>
    </Card>
  );
}

/** For someone who is signed in and belongs to no organisation yet. */
export function WelcomeScreen({ me }: { me: Me }) {
  const invite = readInviteLink(useLinkingURL());
  const request = me.joinRequest;
  const title = me.canCreateOrganisation
    ? 'Create or join an organisation'
    : 'Join your organisation';
  return (
    <Page
      width="form"
      emblem={<Logo size={64} />}
      title={request?.status === 'pending' ? 'Request sent' : title}
      subtitle={`Signed in as ${me.email}`}
    >
      {request?.status === 'rejected' && (
        <Notice accent="red">
          {request.organisationName} declined your request: {request.reason}
        </Notice>
      )}
      {request?.status === 'pending' ? (
        <Waiting request={request} />
      ) : (
        <EntryForm key={invite?.inviteCode} me={me} invite={invite} />
      )}
      <SignOutButton />
    </Page>
  );
}
