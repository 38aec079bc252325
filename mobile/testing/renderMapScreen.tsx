import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from './renderWithProviders';

export function resizeMap(height: number) {
  fireEvent(screen.getByTestId('forest-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height } },
  });
}

/** Renders a screen that has a `ForestMap`, and gives the map a size. */
export async function renderMapScreen(...parameters: Parameters<typeof renderWithProviders>) {
  const result = await renderWithProviders(...parameters);
  resizeMap(600);
  return result;
}

export async function searchProperty(text: string) {
  await userEvent.type(screen.getByLabelText('Property ID'), text, { submitEditing: true });
}
