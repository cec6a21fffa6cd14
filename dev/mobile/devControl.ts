import type { Dialogs } from '@gym/mobile/src/ports/Dialogs';

/** A setting of a fake, shown in the dev panel. */
export interface DevControl<Value extends string = string> {
  title: string;
  options: readonly Value[];
  getValue(): Value;
  /** Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}

export interface DevControls {
  all: DevControl[];
  /** The first option is the initial value. */
  addControl<const Value extends string>(title: string, options: readonly [Value, ...Value[]]): DevControl<Value>;
  setValue(title: string, value: string): void;
}

/** What every fake is created with. */
export interface FakeContext {
  apiUrl: string;
  controls: DevControls;
  dialogs: Dialogs;
}

/** `initialValues` maps a control's title to the value with which it starts. */
export function createDevControls(initialValues: Record<string, string> = {}): DevControls {
  const all: DevControl[] = [];
  const values = new Map(Object.entries(initialValues));
  const subscriptions = new Set<{ title: string; onChange: () => void }>();

  return {
    all,

    addControl(title, options) {
      const control = {
        title,
        options,
        getValue: () => options.find((option) => option === values.get(title)) ?? options[0],
        subscribe(onChange: () => void) {
          const subscription = { title, onChange };
          subscriptions.add(subscription);
          return () => subscriptions.delete(subscription);
        },
      };
      all.push(control);
      return control;
    },

    setValue(title, value) {
      if (!all.some((control) => control.title === title && control.options.includes(value))) {
        throw new Error(`No control "${title}" has the option "${value}"`);
      }
      values.set(title, value);
      [...subscriptions].filter((subscription) => subscription.title === title).forEach(({ onChange }) => onChange());
    },
  };
}
