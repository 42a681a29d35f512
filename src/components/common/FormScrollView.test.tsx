import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function setFieldFrame(y: number, height: number) {
  jest.mocked(View.prototype.measureLayout).mockImplementation((_ancestor, onSuccess) => onSuccess(0, y, 320, height));
}

function setViewportHeight(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

/** Focuses a field that spans 400 to 480 in a viewport of height 500. */
function renderFocusedField() {
  scrollTo.mockClear();
  render(
    <FormScrollView>
      <TextField label="Name" />
    </FormScrollView>,
  );
  // The Jest mock of ScrollView does not set innerViewRef.
  screen.UNSAFE_getByType(ScrollView).props.innerViewRef.current = {};
  setFieldFrame(400, 80);
  setViewportHeight(500);
  fireEvent(screen.getByLabelText('Name'), 'focus');
}

test('does not scroll to a field that is in view', () => {
  renderFocusedField();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls to the focused field when the keyboard shrinks the viewport', () => {
  renderFocusedField();

  setViewportHeight(200);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 292 });
});

test('scrolls to an error that appears under the focused field', () => {
  renderFocusedField();

  setFieldFrame(400, 104);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 16 });
});

test('does not scroll to a field that has lost the focus', () => {
  renderFocusedField();

  fireEvent(screen.getByLabelText('Name'), 'blur');
  setViewportHeight(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
