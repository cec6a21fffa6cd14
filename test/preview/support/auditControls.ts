/**
 * Runs in the page. Counts the visible controls and describes each one that lacks a role, a label or a 44-point touch
 * target. A control is an input or anything that react-native-web makes focusable or gives a pointer cursor.
 */
export function auditControls() {
  const MIN_TOUCH_SIZE = 44;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'menuitem', 'searchbox', 'slider'];
  const INPUT_SELECTOR = 'input, textarea';

  function hasPointerCursor(element) {
    return getComputedStyle(element).cursor === 'pointer';
  }

  function isControl(element) {
    // The platform's Switch is drawn as a pointer-cursor box around its input.
    const isSwitchFrame = element.querySelector(':scope > input[role="switch"]') !== null;
    const startsPointerArea = hasPointerCursor(element) && !hasPointerCursor(element.parentElement) && !isSwitchFrame;
    return element.matches(`${INPUT_SELECTOR}, button, a, [tabindex="0"]`) || startsPointerArea;
  }

  function listViolations(element) {
    const role = element.getAttribute('role');
    // The tab bar belongs to the platform, which names each tab by its title.
    const label = element.getAttribute('aria-label') ?? (element.matches('a[role="tab"]') ? element.textContent : '');
    const { offsetWidth: width, offsetHeight: height } = element;
    const description = `"${label || element.textContent || element.outerHTML.slice(0, 120)}"`;
    const hasRole = element.matches(INPUT_SELECTOR) || CONTROL_ROLES.includes(role);
    // The platform fixes the size of a Switch.
    const isLargeEnough = element.matches('input[role="switch"]') || Math.min(width, height) >= MIN_TOUCH_SIZE;
    return [
      !hasRole && `${description} has no control role`,
      !label.trim() && `${description} has no label`,
      /\b(undefined|null|NaN)\b/.test(label) && `${description} has a missing value in its label`,
      !isLargeEnough && `${description} measures ${width}×${height}`,
    ].filter(Boolean);
  }

  const controls = [...document.querySelectorAll('#root *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && isControl(element),
  );
  return { controlCount: controls.length, violations: controls.flatMap(listViolations) };
}
