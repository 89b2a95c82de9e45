import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/renderApp';

async function openNewPatientForm() {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Patients' }));
  fireEvent.press(await screen.findByRole('button', { name: 'New patient' }));
}

test('saving an empty form marks the four required fields', async () => {
  await openNewPatientForm();
  fireEvent.press(await screen.findByRole('button', { name: 'Save patient' }));
  expect(await screen.findAllByText('Required')).toHaveLength(4);
});

test('going back with edits asks before discarding them', async () => {
  await openNewPatientForm();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana');
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
