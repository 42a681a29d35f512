import type { PickedFile } from '../adapters/filePicker/types';
import { type RaceDetail, uploadCourse } from './generated';

// Allows 20 MB at about 0.7 Mbit/s, plus the server's parsing timeout.
const UPLOAD_TIMEOUT_MS = 300_000;

export async function uploadCourseFile(raceId: string, { formPart }: PickedFile): Promise<RaceDetail> {
  const formData = new FormData();
  formData.append('file', formPart);
  const { data } = await uploadCourse({
    path: { race_id: raceId },
    body: { file: formPart },
    // The generated serializer would send React Native's file object as a JSON string.
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}
