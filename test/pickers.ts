import { screen } from 'expo-router/testing-library';

import { pressButton, user } from './renderApp';

/** Confirms choices in an open fake picker: an option's label, `2027-01-20`, or `Hour 21`. */
export async function chooseInPicker(...labels: string[]) {
  for (const label of labels) {
    await user.press(await screen.findByRole('radio', { name: label }));
  }
  await pressButton('Done');
}
