// One repair from report to resolution. Each step ends by asserting what the next person reads.
import { test } from 'node:test';
import {
  createProvider,
  createProviderUser,
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { assertHidden, assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';
import { typeAndSend } from './support/threadActions.js';
import {
  assertManagerWorkOrder,
  openForwardSheet,
  submitWorkOrder,
} from './support/workOrderActions.js';

const REPORT = 'Da ieri sera lo scaldabagno non produce più acqua calda';
const ENQUIRY_NOTE = 'Bitte senden Sie uns zuerst einen Kostenvoranschlag.';
const ESTIMATE = 'Wymiana podgrzewacza będzie kosztować 850 euro z montażem.';
const OWNER_SUBJECT = 'Freigabe für eine Reparatur in Ihrer Wohnung';
const APPROVAL = 'I approve the estimate. Please go ahead with the repair.';
const ORDER_NOTE =
  'Der Eigentümer ist einverstanden. Bitte tauschen Sie das Gerät aus.';
const FINAL_REPLY =
  'Das neue Gerät ist eingebaut. Sie haben wieder warmes Wasser.';

async function openParticipantApps() {
  const { organisation, manager, resident, unit } =
    await createResidentFixture(server);
  const owner = await createResident(organisation, unit, {
    displayName: 'Oliver Hayes',
    language: 'en',
    isOwner: true,
  });
  const provider = await createProvider(organisation);
  const providerUser = await createProviderUser(organisation, provider);
  return {
    tenant: resident,
    owner,
    provider,
    tenantApp: await openApp({ user: resident }),
    managerApp: await openApp({ user: manager }),
    providerApp: await openApp({ user: providerUser }),
    ownerApp: await openApp({ user: owner }),
  };
}

function getThreadTab(managerApp, name, options) {
  return managerApp.page.getByRole('tab', { name, ...options });
}

async function reportDamage({ tenantApp, managerApp }) {
  await tenantApp.getButton('requests:newRequest').click();
  await tenantApp.getByKey('category.damage').click();
  await tenantApp.getField('requests:wizard.description.label').fill(REPORT);
  await tenantApp.getButton('actions.continue').click();
  await tenantApp.getButton('requests:wizard.submit').click();

  await managerApp.getTab('tabs.tickets').click();
  await assertVisible(managerApp.getByText(`[de] ${REPORT}`));
}

async function sendEnquiry({ managerApp, providerApp, provider }) {
  await managerApp.getByText(`[de] ${REPORT}`).click();
  await openForwardSheet(managerApp, provider);
  await managerApp.getByKey('workOrderKind.enquiry').click();
  await managerApp.getField('workOrders:note.label').fill(ENQUIRY_NOTE);
  await submitWorkOrder(managerApp, 'enquiry');

  await assertVisible(providerApp.getByText(`[pl] ${ENQUIRY_NOTE}`));
}

async function sendEstimate({ providerApp, managerApp }) {
  await providerApp.getByText(`[pl] ${REPORT}`).click();
  await typeAndSend(providerApp, ESTIMATE);

  await assertVisible(managerApp.getByText(`[de] ${ESTIMATE}`));
}

async function addOwnerThread({ managerApp, owner }) {
  await managerApp.getButton('threads:addResident.title').click();
  await managerApp.getByKey('actions.choose').click();
  await managerApp.getByText(owner.displayName).click();
  await managerApp.getField('threads:addResident.subject').fill(OWNER_SUBJECT);
  await managerApp.getButton('threads:addResident.submit').click();

  await assertVisible(
    getThreadTab(managerApp, owner.displayName, { selected: true }),
  );
}

async function forwardEstimate({ managerApp, ownerApp, owner, provider }) {
  await getThreadTab(managerApp, provider.companyName).click();
  await assertVisible(managerApp.getByText(`[de] ${ESTIMATE}`));
  // The list is inverted, so the newest message is first in the document.
  await managerApp.page
    .getByRole('button', { name: managerApp.getText('threads:actions.title') })
    .first()
    .click();
  await managerApp.getByKey('threads:actions.forward').click();
  await managerApp.page
    .getByRole('dialog')
    .getByText(owner.displayName)
    .click();
  await managerApp.getButton('threads:composer.send').click();

  await ownerApp.getTab('tabs.messages').click();
  await assertVisible(ownerApp.getByText(ESTIMATE));
}

async function approveEstimate({ ownerApp, managerApp }) {
  await ownerApp.getByText(`[en] ${OWNER_SUBJECT}`).click();
  await typeAndSend(ownerApp, APPROVAL);

  await assertVisible(managerApp.getByText(`[de] ${APPROVAL}`));
}

async function convertEnquiry({ managerApp, providerApp, provider }) {
  await getThreadTab(managerApp, provider.companyName).click();
  await managerApp.getButton('workOrders:manage.open').click();
  await managerApp.getByKey('workOrders:manage.convert').click();
  await managerApp.getField('workOrders:note.label').fill(ORDER_NOTE);
  await submitWorkOrder(managerApp, 'order');

  await assertVisible(providerApp.getByText(`[pl] ${ORDER_NOTE}`));
}

async function completeOrder({ providerApp, managerApp }) {
  await providerApp.getButton('workOrders:openSuccessor.order').click();
  await providerApp.getButton('workOrders:actions.accepted').click();
  await providerApp.getButton('workOrders:actions.done').click();
  await providerApp.getButton('workOrders:complete.confirm').click();

  await assertManagerWorkOrder(managerApp, { kind: 'order', status: 'done' });
}

async function replyAndResolve({ managerApp, tenantApp, tenant }) {
  await getThreadTab(managerApp, tenant.displayName).click();
  await typeAndSend(managerApp, FINAL_REPLY);
  await managerApp.page.getByTestId('collapsed-summary').click();
  await managerApp.getByKey('ticketStatus.in_progress').click();
  await managerApp.getByKey('ticketStatus.resolved').click();

  await assertVisible(tenantApp.getByText(`[it] ${FINAL_REPLY}`));
}

test('a tenant, a manager, a provider and an owner complete a repair, each in their own language', async () => {
  const participants = await openParticipantApps();

  await reportDamage(participants);
  await sendEnquiry(participants);
  await sendEstimate(participants);
  await addOwnerThread(participants);
  await forwardEstimate(participants);
  await approveEstimate(participants);
  await convertEnquiry(participants);
  await completeOrder(participants);
  await replyAndResolve(participants);

  await assertVisible(participants.tenantApp.getByKey('ticketStatus.resolved'));
  await assertHidden(participants.tenantApp.getByText(ESTIMATE));
});
