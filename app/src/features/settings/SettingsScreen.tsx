import { displayName as nameRule } from '@pacemark/domain/contract/account';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { useSession } from '@/api/session';
import { useWrite } from '@/api/writes';
import { ServerAddressSheet } from '@/features/auth/ServerAddressSheet';
import { InviteSheet } from '@/features/organisation/InviteSheet';
import { describeRoles } from '@/features/organisation/role-labels';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { Icon } from '@/ui/Icon';
import { Page } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { TextSheet } from '@/ui/TextSheet';
import { ProfilePhoto } from './ProfilePhoto';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const { organisation, isOwner, departmentName, leads } = me.membership;
  const { server } = useSession();
  const [sheet, setSheet] = useState<'name' | 'server' | 'invite' | null>(null);
  const update = useWrite('PATCH /me', { done: 'Name saved.' });
  const close = () => setSheet(null);
  return (
    <Page title="Settings">
      <Section title="Profile">
        <RowGroup>
          <ProfilePhoto />
          <Row
            leading={<Icon name="user" />}
            title="Name"
            detail={me.displayName}
            onPress={() => setSheet('name')}
          />
          <Row leading={<Icon name="tag" />} title="Your roles" detail={describeRoles(me.roles)} />
        </RowGroup>
      </Section>

      <Section title={organisation.name}>
        <RowGroup>
          {organisation.inviteCode && (
            <Row
              leading={<Icon name="user-plus" />}
              title="Invite people"
              onPress={() => setSheet('invite')}
            />
          )}
          {isOwner && (
            <Row
              leading={<Icon name="git-merge" />}
              title="Departments and groups"
              onPress={() => navigation.navigate('TeamTree')}
            />
          )}
          {isOwner && (
            <Row
              leading={<Icon name="users" />}
              title="People and roles"
              onPress={() => navigation.navigate('Roles')}
            />
          )}
          {isOwner && (
            <Row
              leading={<Icon name="shield" />}
              title="Role permissions"
              onPress={() => navigation.navigate('RolePermissions')}
            />
          )}
          <Row
            leading={<Icon name="globe" />}
            title="Time zone"
            detail={`${organisation.timeZone}. Plans start and close by it.`}
          />
        </RowGroup>
      </Section>
      <ReminderSettings />
      <Section title="This device">
        <RowGroup>
          <Row
            leading={<Icon name="server" />}
            title="Server address"
            detail={server}
            onPress={() => setSheet('server')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
      {sheet === 'server' && <ServerAddressSheet onClose={close} />}
      {sheet === 'invite' && (
        <InviteSheet
          team={leads[0] ?? { id: me.departmentId, name: departmentName }}
          onClose={close}
        />
      )}
      {sheet === 'name' && (
        <TextSheet
          title="Your name"
          label="Name"
          initial={me.displayName}
          rule={nameRule}
          input={{ autoComplete: 'name' }}
          action="Save"
          onSubmit={(displayName) => update.send({ body: { displayName } })}
          onClose={close}
        />
      )}
    </Page>
  );
}
