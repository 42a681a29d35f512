import { buildRace } from '../../tests/builders';
import { createTestEnvironment } from '../../tests/testEnvironment';
import { uploadCourseFile } from './courseUpload';
import type { RaceDetail, UploadCourseData } from './generated';

test('sends React Native’s file object as a form part, without converting it to JSON', async () => {
  const { api } = await createTestEnvironment();
  api.addRoute<UploadCourseData, RaceDetail>('POST', '/races/{race_id}/gpx', () => buildRace());
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const formPart = { uri: 'file:///cache/park.gpx', name: 'park.gpx', type: 'application/octet-stream' };

  await uploadCourseFile('race-1', { name: 'park.gpx', sizeBytes: 10, formPart: formPart as unknown as Blob });

  expect(appendPart.mock.calls).toEqual([['file', formPart]]);
  expect(api.requests).toContainEqual({ method: 'POST', path: '/races/race-1/gpx', body: expect.any(FormData) });
});
