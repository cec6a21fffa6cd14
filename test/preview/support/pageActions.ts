/** Clicks the visible control with this accessible name. Screens lower in the stack stay in the page, hidden. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export function setControl(page, title, value) {
  return page.evaluate((args) => globalThis.devControls.setValue(...args), [title, value]);
}

/** Leaves requests to `url` (a glob or a RegExp) unanswered, for loading and pending states. */
export function stallRequests(page, url) {
  return page.route(url, () => {});
}

export function failRequests(page, url) {
  return page.route(url, (route) => route.abort());
}
