import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../support/renderApp';
import type { TestUser } from '../../support/users';

/** The label of the scoreboard of a match from `writeSharedMatch`. */
export const POST_LABEL = 'Won, Harbour VC 2, North Stars 0';

export function openApp({ backend }: TestUser) {
  return renderApp(createTestServices({ backend }));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function waitForNoText(text: string): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
