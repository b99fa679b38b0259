import { assertVisible } from './assertions.js';

// Opens "Forward to provider" on the ticket that managerApp shows, and selects `provider`.
export async function openForwardSheet(managerApp, provider) {
  await managerApp.getButton('tickets:detail.forward').click();
  await managerApp.getByKey('actions.choose').click();
  await managerApp.getByText(provider.companyName).click();
}

// Waits until the manager's open provider thread shows a work order of this kind and status.
export function assertManagerWorkOrder(managerApp, { kind, status }) {
  return assertVisible(
    managerApp.page
      .getByTestId('manager-work-order')
      .filter({ has: managerApp.getByKey(`workOrderKind.${kind}`) })
      .filter({ has: managerApp.getByKey(`workOrderStatus.${status}`) }),
  );
}

export async function submitWorkOrder(managerApp, kind) {
  await managerApp.getButton(`workOrders:forward.submit.${kind}`).click();
  await assertManagerWorkOrder(managerApp, { kind, status: 'pending' });
}
