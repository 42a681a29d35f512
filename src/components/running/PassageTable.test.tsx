import { render, screen } from '@testing-library/react-native';

import { buildProfile, buildRace } from '../../../tests/builders';
import { setFontScale } from '../../../tests/fontScale';
import { ProfileContext } from '../../hooks/useProfile';
import { PassageTable } from './PassageTable';

test('labels the split and the position in each row under large text', () => {
  setFontScale(2);

  render(
    <ProfileContext value={buildProfile()}>
      <PassageTable checkpoints={buildRace().checkpoints} passageTimesS={[0, 298, 590]} positions={[null, 5, 3]} />
    </ProfileContext>,
  );

  expect(screen.getByText('Split 4:52 · 3rd')).toBeOnTheScreen();
});
