import { Alert, Platform } from 'react-native';

interface Prompt<Value> {
  title: string;
  message: string;
  choices: { label: string; value: Value }[];
}

function createElement<Tag extends 'dialog' | 'h2' | 'p' | 'button'>(
  tag: Tag,
  css: string,
  text = '',
) {
  const element = document.createElement(tag);
  element.style.cssText = css;
  element.textContent = text;
  return element;
}

function showBrowserDialog<Value>(prompt: Prompt<Value>, onChoose: (value: Value) => void) {
  const dialog = createElement(
    'dialog',
    'width: 240px; border: 0; border-radius: 14px; font: 14px system-ui; text-align: center',
  );
  const buttons = prompt.choices.map(({ label, value }) => {
    const button = createElement('button', 'width: 100%; height: 44px; margin-top: 8px', label);
    button.addEventListener('click', () => {
      dialog.remove();
      onChoose(value);
    });
    return button;
  });

  dialog.ariaLabel = prompt.title;
  dialog.addEventListener('cancel', (event) => event.preventDefault());
  dialog.append(
    createElement('h2', 'margin: 0; font-size: 17px', prompt.title),
    createElement('p', '', prompt.message),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();
}

/** Asks a question from outside the app's own views, as the operating system does. */
export function showSystemPrompt<Value>(prompt: Prompt<Value>): Promise<Value> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') return showBrowserDialog(prompt, resolve);
    const buttons = prompt.choices.map(({ label, value }) => ({
      text: label,
      onPress: () => resolve(value),
    }));
    // oxlint-disable-next-line no-restricted-properties -- The web has its own branch above.
    Alert.alert(prompt.title, prompt.message, buttons);
  });
}
