import type { QuickActions } from '@gym/mobile/src/ports/QuickActions';
import type { FakeContext } from './devControl';

/** Choosing "Open door" in the dev panel acts as the home-screen quick action; presetting it, as a launch from it. */
export function createFakeQuickActions({ controls }: FakeContext): QuickActions {
  const control = controls.addControl('Quick action', ['None', 'Open door']);

  return {
    offerDoorAction(onSelect) {
      function deliverAction(): void {
        if (control.getValue() === 'Open door') {
          controls.setValue(control.title, 'None');
          onSelect();
        }
      }
      deliverAction();
      return control.subscribe(deliverAction);
    },
  };
}
