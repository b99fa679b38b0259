import { fillField, pressButton } from '../../support/formActions';
import { getText } from '../../support/renderApp';

export function getWorkOrderText(key, values) {
  return getText(`workOrders:${key}`, values);
}

export function pressWorkOrderButton(key) {
  return pressButton(getWorkOrderText(key));
}

// `role` is that of the signed-in user: 'manager' or 'provider'.
export async function submitDeclineReason(role, reason) {
  await fillField(getWorkOrderText('decline.reason'), reason);
  await pressWorkOrderButton(`decline.${role}.submit`);
}
