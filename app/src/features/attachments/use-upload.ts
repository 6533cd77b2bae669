import { useState } from 'react';
import { currentSending } from '@/api/client';
import type { FileRef } from '@/api/files/file-ref';
import { uploadFile } from '@/api/files/upload';
import { showToast } from '@/ui/overlays';

/** `upload` gives the attachment's id, or `undefined` once a failure has been shown in a toast. */
export function useUpload() {
  const [fraction, setFraction] = useState<number | null>(null);
  async function upload(file: FileRef): Promise<string | undefined> {
    setFraction(0);
    try {
      return (await uploadFile(file, currentSending(), setFraction)).id;
    } catch (error) {
      showToast((error as Error).message, 'failure');
    } finally {
      setFraction(null);
    }
  }
  return { upload, fraction };
}
