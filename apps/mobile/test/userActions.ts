import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Of several controls with this name, it presses the last, which is the one in an open sheet. */
export async function pressControl(role: Role, name: string | RegExp) {
  await fireEventAsync.press(screen.getAllByRole(role, { name }).at(-1));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}
