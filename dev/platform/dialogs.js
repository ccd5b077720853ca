import { createObservable } from './observable';

/** `getAlert` returns the open `{ title, message, buttons }`, or null. */
export function createFakeDialogs() {
  const alert = createObservable(null);

  function pressButton(text) {
    const button = alert.getValue()?.buttons.find(candidate => candidate.text === text);
    if (!button) {
      throw new Error(`No open alert has a button with text "${text}"`);
    }

    alert.setValue(null);
    button.onPress?.();
  }

  return {
    showAlert: (title, message, buttons = [{ text: 'OK' }]) => alert.setValue({ title, message, buttons }),
    getAlert: alert.getValue,
    subscribe: alert.subscribe,
    pressButton
  };
}
