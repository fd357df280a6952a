import { DevSettings } from 'react-native';

/** Adds an item to React Native's own menu, because a simulator has no three-finger tap. */
export function registerMenuShortcut(openMenu: () => void): void {
  DevSettings.addMenuItem('Spor la Bac dev menu', openMenu);
}
