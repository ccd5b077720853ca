import { useSyncExternalStore } from 'react';

function openDialog(dialogElement) {
  dialogElement?.showModal();
}

/** Draws the open alert of the fake `dialogs`. */
export function AlertHost({ dialogs }) {
  const alert = useSyncExternalStore(dialogs.subscribe, dialogs.getAlert);
  if (!alert) {
    return null;
  }

  return (
    <dialog ref={openDialog} role="alertdialog" aria-label={alert.title} onCancel={event => event.preventDefault()}>
      <h2>{alert.title}</h2>
      <p>{alert.message}</p>
      <footer>
        {alert.buttons.map(({ text }) => (
          <button key={text} onClick={() => dialogs.pressButton(text)}>
            {text}
          </button>
        ))}
      </footer>
    </dialog>
  );
}
