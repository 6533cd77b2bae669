import { ATTACHMENT_MEGABYTES } from '@pacemark/domain/contract/attachments';
import { limits } from '@pacemark/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { sizeOfFile } from '@/api/files/device-files';
import type { FileRef } from '@/api/files/file-ref';
import { showToast } from '@/ui/overlays';

export type Source = 'photos' | 'files';
type Picked = Omit<FileRef, 'sizeBytes'>;

const AVATAR_PIXELS = 256;

// The system's picker hands over only what is chosen, so it needs no permission.
const PHOTOS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // A reviewer's browser cannot show an iPhone's HEIC.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const pickers: Record<Source, (most: number) => Promise<Picked[]>> = {
  async photos(selectionLimit) {
    const options = { ...PHOTOS, allowsMultipleSelection: selectionLimit > 1, selectionLimit };
    const { assets } = await launchImageLibraryAsync(options);
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      url: uri,
      name: fileName ?? 'Photo.jpg',
      mime: mimeType ?? 'image/jpeg',
    }));
  },
  async files(most) {
    const { assets } = await getDocumentAsync({ multiple: most > 1, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      url: uri,
      name,
      mime: mimeType || 'application/octet-stream',
    }));
  },
};

/** Gives up to `room` files that may be sent, and says in a toast why any other is left out. */
export async function pickFiles(source: Source, room: number): Promise<FileRef[]> {
  const faults: string[] = [];
  const picked = await pickers[source](room).catch(() => {
    faults.push('That could not be read. Try again, or choose another.');
    return [];
  });
  const files: FileRef[] = [];
  for (const file of picked) {
    // A picker's own figure can be missing, or be the photo's size before it was compressed.
    const sizeBytes = await sizeOfFile(file.url);
    if (sizeBytes === null) faults.push(`“${file.name}” could not be read.`);
    else if (sizeBytes > limits.attachmentBytes) {
      faults.push(`“${file.name}” is too large. A file can be at most ${ATTACHMENT_MEGABYTES} MB.`);
    } else files.push({ ...file, sizeBytes });
  }
  if (files.length > room)
    faults.push(`At most ${limits.attachmentsPerRecord} files can be attached.`);
  if (faults.length > 0) showToast(faults.join(' '), 'failure');
  return files.slice(0, room);
}

/** A photo, made small: everyone in the organisation downloads it. */
export async function pickAvatar(): Promise<FileRef | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      ...PHOTOS,
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (!assets?.[0]) return null;
    const image = await ImageManipulator.manipulate(assets[0].uri)
      .resize({ width: AVATAR_PIXELS })
      .renderAsync();
    const { uri: url } = await image.saveAsync({ format: SaveFormat.PNG });
    return {
      url,
      name: 'Profile photo.png',
      mime: 'image/png',
      sizeBytes: (await sizeOfFile(url)) ?? 0,
    };
  } catch {
    showToast('That picture could not be read. Choose another.', 'failure');
    return null;
  }
}
