export { CheckpointCountsCard } from './CheckpointCountsCard';
export { CourseCard } from './CourseCard';
export { RaceCounts } from './RaceCounts';
export { RaceHero } from './RaceHero';
export { RaceTitle } from './RaceTitle';
export { RegistrationCard } from './RegistrationCard';
