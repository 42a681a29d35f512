import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ActionFooter } from './Screen';

test('text that shrinks to fit takes its height from margins, not from lineHeight', () => {
  render(
    <AppText variant="metricLg" fitLength={5}>
      24:12
    </AppText>,
  );

  const style = StyleSheet.flatten(screen.getByText('24:12').props.style);
  expect(style).not.toHaveProperty('lineHeight');
  expect(style).toMatchObject({ fontSize: 40, marginVertical: -2 });
});

test('text in a footer stops growing at 140%', () => {
  render(
    <ActionFooter>
      <AppText>Save</AppText>
    </ActionFooter>,
  );

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('text in a sheet that opens from a footer grows to 200%', () => {
  render(
    <ActionFooter>
      <BottomSheet onClose={jest.fn()}>
        <AppText>Discard this run?</AppText>
      </BottomSheet>
    </ActionFooter>,
  );

  expect(screen.getByText('Discard this run?')).toHaveProp('maxFontSizeMultiplier', 2);
});
