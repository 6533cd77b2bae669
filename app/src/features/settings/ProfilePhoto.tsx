import { useMe } from '@/api/me';
import { Avatar } from '@/ui/Avatar';
import { Row } from '@/ui/Row';

/** The first row of the profile. */
export function ProfilePhoto() {
  const me = useMe();
  return <Row leading={<Avatar person={me} />} title={me.displayName} detail={me.email} />;
}
