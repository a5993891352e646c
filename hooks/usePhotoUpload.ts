import { useState } from 'react';
import { uploadPhoto } from '@/api/programme';
import { pickPhotos, type PickedFile } from '@/device/pickers';
import { useAction } from './useAction';

export interface PhotoUpload {
  choose(): void;
  /** Counts files, with the share of the one being sent. */
  progress: { sent: number; total: number } | undefined;
  failures: { name: string; error: unknown }[];
}

/** Sends photos one by one, so that a bad file or a dropped signal loses only itself. */
export function usePhotoUpload(albumId: string): PhotoUpload {
  const [progress, setProgress] = useState({ sent: 0, total: 1 });
  const [failures, setFailures] = useState<PhotoUpload['failures']>([]);
  const noteFailure = (name: string) => (error: unknown) =>
    setFailures((before) => [...before, { name, error }]);

  async function sendAll(files: PickedFile[]): Promise<void> {
    setFailures([]);
    for (const [index, file] of files.entries()) {
      const report = (share: number): void => setProgress({ sent: index + share, total: files.length });
      report(0);
      await uploadPhoto(albumId, file, report).catch(noteFailure(file.name));
    }
  }

  const { run, isBusy } = useAction(sendAll, { refresh: ['albums'] });
  return {
    choose: () => void (isBusy || pickPhotos().then(run, noteFailure(''))),
    progress: isBusy ? progress : undefined,
    failures,
  };
}
