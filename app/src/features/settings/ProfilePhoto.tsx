import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { pickAvatar } from '@/features/attachments/pickers';
import { UploadProgress } from '@/features/attachments/UploadProgress';
import { useUpload } from '@/features/attachments/use-upload';
import { Avatar } from '@/ui/Avatar';
import { TextButton } from '@/ui/Button';
import { Row } from '@/ui/Row';

/** The first row of the profile. */
export function ProfilePhoto() {
  const me = useMe();
  const { upload, fraction } = useUpload();
  const avatar = useWrite('PUT /me/avatar', { done: 'Profile saved.' });

  async function choose() {
    const photo = await pickAvatar();
    const attachmentId = photo && (await upload(photo));
    if (attachmentId) await avatar.send({ body: { attachmentId } });
  }
  return (
    <View className="gap-1">
      <Row leading={<Avatar person={me} />} title={me.displayName} detail={me.email} />
      {fraction === null ? (
        <View className="-mb-2 flex-row flex-wrap gap-x-5">
          <TextButton label={me.avatarUrl ? 'Change photo' : 'Add a photo'} onPress={choose} />
          {me.avatarUrl && (
            <TextButton
              label="Remove photo"
              onPress={() => avatar.send({ body: { attachmentId: null } })}
            />
          )}
        </View>
      ) : (
        <UploadProgress fraction={fraction} />
      )}
    </View>
  );
}
