import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import { getRaceOptions } from '../../api/generated/@tanstack/react-query.gen';
import { CategoriesStep } from '../../components/raceEditor/CategoriesStep';
import { CourseStep } from '../../components/raceEditor/CourseStep';
import { DetailsStep } from '../../components/raceEditor/DetailsStep';
import { EditorFallback } from '../../components/raceEditor/EditorFallback';
import type { EditorStep } from '../../components/raceEditor/StepIndicator';
import type { StackScreenProps } from '../../navigation/stack';

export function RaceEditorScreen({ navigation, route }: StackScreenProps<'RaceEditor'>): ReactElement {
  const raceId = route.params?.raceId;
  const [step, setStep] = useState<EditorStep>('details');
  const raceQuery = useQuery({
    ...getRaceOptions({ path: { race_id: raceId ?? '' } }),
    enabled: raceId !== undefined,
    // Returning from Payment refetches the race, because a webhook changes `paid` without a mutation.
    subscribed: useIsFocused(),
  });
  const race = raceQuery.data;

  function openCourseStep(savedRace: RaceDetail): void {
    navigation.setParams({ raceId: savedRace.id });
    setStep('course');
  }

  if (raceId !== undefined && !race?.isOrganizer) return <EditorFallback raceQuery={raceQuery} />;
  if (!race || step === 'details') return <DetailsStep race={race} onSaved={openCourseStep} />;
  if (step === 'course') {
    return <CourseStep race={race} onBack={() => setStep('details')} onNext={() => setStep('categories')} />;
  }
  return <CategoriesStep race={race} onBack={() => setStep('course')} />;
}
