import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

function renderEditedSheet() {
  render(
    <FormSheet hasUnsavedChanges title="Edit name" isSaving={false} error={null} onSave={jest.fn()} onClose={jest.fn()}>
      <TextField label="Name" defaultValue="Ada" />
    </FormSheet>,
  );
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

test('shows the discard question in the same native modal as the form', () => {
  renderEditedSheet();

  pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('hides the form from screen readers while the discard question covers it', () => {
  renderEditedSheet();

  pressAndroidBack();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Android back closes only the top sheet, and keeps the field mounted', () => {
  renderEditedSheet();
  const field = screen.getByLabelText('Name');
  pressAndroidBack();

  pressAndroidBack();

  expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
  expect(field).toBeOnTheScreen();
});
