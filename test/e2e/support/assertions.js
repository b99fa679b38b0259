// Both wait for the condition, and reject when the action timeout passes first.
export function assertVisible(locator) {
  return locator.first().waitFor({ state: 'visible' });
}

export function assertHidden(locator) {
  return locator.first().waitFor({ state: 'hidden' });
}
