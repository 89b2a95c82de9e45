/** The simulated phone's state. Stand-ins define controls; the panel and the tests set them. */
import type { Html } from '../../src/helpers/html';

export interface Control<Value extends string = string> {
  name: string;
  label: string;
  /** The first option is the default. */
  options: readonly Value[];
  getValue(): Value;
  subscribe(listener: () => void): () => void;
}

/** Something that the app handed to another app. */
export type SharedItem =
  | { kind: 'text' | 'clipboard' | 'url'; content: string }
  | { kind: 'file'; fileName: string; content: string }
  | { kind: 'pdf'; fileName: string; content: Html['markup'] };

export interface PreviewDevice {
  controls: Control[];
  sharedItems: SharedItem[];
  setControl(name: string, value: string): void;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}

const changes = new EventTarget();
// Values are kept in localStorage, so they survive the reload that imitates a restart.
const getStorageKey = (name: string) => `control:${name}`;

export const device: PreviewDevice = {
  controls: [],
  sharedItems: [],
  setControl(name, value) {
    localStorage.setItem(getStorageKey(name), value);
    changes.dispatchEvent(new Event(name));
  },
};
window.previewDevice = device;

export function defineControl<const Value extends string>(
  name: string,
  label: string,
  options: readonly [Value, ...Value[]],
): Control<Value> {
  const control: Control<Value> = {
    name,
    label,
    options,
    getValue: () => (localStorage.getItem(getStorageKey(name)) as Value | null) ?? options[0],
    subscribe(listener) {
      changes.addEventListener(name, listener);
      return () => changes.removeEventListener(name, listener);
    },
  };
  device.controls.push(control);
  return control;
}
