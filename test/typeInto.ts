import { screen } from 'expo-router/testing-library';

import { user } from './renderApp';

/** Replaces the text of the field labelled `label`. */
export async function typeInto(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}
