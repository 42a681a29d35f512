import { useState } from 'react';

import type { PickedFile } from '../adapters/filePicker/types';
import { parseApiFailure } from '../api/apiFailure';
import { uploadCourseFile } from '../api/courseUpload';
import { MAX_GPX_SIZE_BYTES } from '../domain/raceEditing';
import { t } from '../i18n';
import { getErrorText } from '../i18n/errorText';
import { formatCourseFileCause } from '../i18n/raceEditorLabels';
import { useUnits } from './useProfile';
import { useRaceMutation } from './useRaceMutation';
import { useServices } from './useServices';

interface UploadFailure {
  title: string;
  message: string;
  /** Sends the same file again. Absent when the file itself is the cause. */
  retryUpload?: () => void;
}

export interface CourseUpload {
  chooseFile: () => void;
  uploadingFileName: string | null;
  failure: UploadFailure | null;
  clearFailure: () => void;
}

export function useCourseUpload(raceId: string): CourseUpload {
  const { filePicker } = useServices().adapters;
  const units = useUnits();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<UploadFailure | null>(null);
  const upload = useRaceMutation({ mutationFn: (file: PickedFile) => uploadCourseFile(raceId, file) });

  function showInvalidFile(details: Record<string, string | number>): void {
    setFailure({ title: t('raceEditor.upload.invalid'), message: formatCourseFileCause(details, units) });
  }

  function showUploadError(error: unknown, file: PickedFile): void {
    const { code, details } = parseApiFailure(error);
    if (code === 'course_file_invalid') return showInvalidFile(details);
    if (code === 'too_large') return showInvalidFile({ cause: 'too_large' });
    setFailure({
      title: t('raceEditor.upload.failed'),
      message: getErrorText(error),
      retryUpload: () => sendFile(file),
    });
  }

  function sendFile(file: PickedFile): void {
    if (file.sizeBytes !== null && file.sizeBytes > MAX_GPX_SIZE_BYTES) return showInvalidFile({ cause: 'too_large' });
    setFailure(null);
    upload.mutate(file, { onError: showUploadError });
  }

  async function chooseFile(): Promise<void> {
    // The native picker rejects a second call while it is open.
    if (isPicking) return;
    setIsPicking(true);
    try {
      const file = await filePicker.pickFile();
      if (file) sendFile(file);
    } catch {
      setFailure({ title: t('raceEditor.upload.failed'), message: t('raceEditor.upload.unreadable') });
    }
    setIsPicking(false);
  }

  return {
    chooseFile,
    uploadingFileName: upload.isPending ? upload.variables.name : null,
    failure,
    clearFailure: () => setFailure(null),
  };
}
