import { zodResolver } from '@hookform/resolvers/zod';
import { email as emailRule, signInCode } from '@pacemark/domain/contract/account';
import { STAND_IN_CODE } from '@pacemark/domain/contract/server';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import type { ApiError } from '@/api/client';
import { startSession, useSession } from '@/api/session';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FormText, showFieldErrors } from '@/ui/form';
import { Logo } from '@/ui/Logo';
import { showToast } from '@/ui/overlays';
import { Page } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { ServerAddressSheet } from './ServerAddressSheet';
import { useServerInfo } from './StandInBanner';

function useVerify(onError?: (error: ApiError) => boolean) {
  const { send } = useWrite('POST /auth/verify', { onError });
  return async (email: string, code: string) => {
    const answer = await send({ body: { email, code } });
    if (answer) await startSession({ token: answer.token, userId: answer.user.id });
  };
}

function EmailStep({ initial, onSent }: { initial: string; onSent: (email: string) => void }) {
  const form = useForm({
    defaultValues: { email: initial },
    resolver: zodResolver(z.object({ email: emailRule })),
  });
  const requestCode = useWrite('POST /auth/code');
  const submit = form.handleSubmit(async (body) => {
    if (await requestCode.send({ body })) onSent(body.email);
  });
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <Button primary label="Send code" busy={requestCode.isPending} onPress={submit} />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(z.object({ code: signInCode })),
  });
  const verify = useVerify((error) => showFieldErrors(form, error));
  const resend = useWrite('POST /auth/code');
  const submit = form.handleSubmit(({ code }) => verify(email, code));
  const whereToLook = {
    mail: `We sent a six-digit code to ${email}.`,
    console: `This server sends no mail. Ask whoever runs it for the code that it printed for ${email}.`,
    standIn: `This is a stand-in server. Use the code ${STAND_IN_CODE}.`,
  };
  const askAgain = async () =>
    (await resend.send({ body: { email } })) && showToast('A new code is on its way.');
  return (
    <>
      <Text>{whereToLook[useServerInfo()?.codesGoTo ?? 'mail']}</Text>
      <FormText
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <Button primary label="Sign in" busy={form.formState.isSubmitting} onPress={submit} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextButton label="Change e-mail" onPress={onBack} />
        <TextButton label="Send a new code" onPress={askAgain} />
      </View>
    </>
  );
}

function SampleAccounts() {
  const accounts = useServerInfo()?.sampleAccounts ?? [];
  const verify = useVerify();
  if (accounts.length === 0) return null;
  return (
    <Section title="Look around as">
      <RowGroup>
        {accounts.map(({ label, displayName, email }) => (
          <Row
            key={email}
            title={label}
            detail={displayName}
            onPress={() => void verify(email, STAND_IN_CODE)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SignInScreen() {
  const { server } = useSession();
  const [sent, setSent] = useState({ email: '', by: '' });
  const [isSettingServer, setSettingServer] = useState(false);
  const editServer = () => setSettingServer(true);
  return (
    <Page
      width="form"
      emblem={<Logo size={64} />}
      title="Pacemark"
      subtitle="Plan the work, report progress, and be appraised on what was approved."
    >
      <SampleAccounts />
      <Section title="Sign in or sign up">
        <Card face="gap-4 bg-card p-4">
          {server === '' ? (
            <Button primary label="Enter your server’s address" onPress={editServer} />
          ) : sent.by === server ? (
            <CodeStep email={sent.email} onBack={() => setSent({ ...sent, by: '' })} />
          ) : (
            <EmailStep initial={sent.email} onSent={(email) => setSent({ email, by: server })} />
          )}
        </Card>
      </Section>
      {server !== '' && <Row title="Server address" detail={server} onPress={editServer} />}
      {isSettingServer && <ServerAddressSheet onClose={() => setSettingServer(false)} />}
    </Page>
  );
}
