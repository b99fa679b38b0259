import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { generatePdf } from '../mediaFixtures.js';
import { buildTicketInput } from '../ticketFixtures.js';
import { waitUntil } from '../waitUntil.js';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 100;
const PROGRESS_TIMEOUT_MS = 60_000;

// Each client repeats one report: a ticket, an upload, and a message that holds
// the upload. Like the app, it resends by id after a network error or a 5xx.
export function startWriteLoad({ getServerUrl, resident, clientCount }) {
  const abortController = new AbortController();
  const reports = [];
  const errorStatuses = new Set();
  let isStopping = false;

  async function attemptPost(path, body) {
    const isJson = !(body instanceof FormData);
    const response = await fetch(getServerUrl() + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${resident.token}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const record = await response.json();
    if (!response.ok) {
      errorStatuses.add(response.status);
    }
    return response.ok ? record : null;
  }

  async function postUntilAcknowledged(path, body) {
    for (;;) {
      const record = await attemptPost(path, body).catch(() => null);
      if (record) {
        return record;
      }
      await setTimeout(RETRY_DELAY_MS, null, {
        signal: abortController.signal,
      });
    }
  }

  async function sendReports() {
    const form = new FormData();
    form.append('file', new Blob([generatePdf()]), 'Preventivo.pdf');
    while (!isStopping) {
      const ticket = await postUntilAcknowledged(
        '/tickets',
        buildTicketInput(resident.unit),
      );
      const { key } = await postUntilAcknowledged('/media', form);
      const message = await postUntilAcknowledged(
        `/threads/${ticket.threadId}/messages`,
        {
          id: randomUUID(),
          text: 'In allegato trovate il preventivo.',
          fileKeys: [key],
        },
      );
      reports.push({
        ticketId: ticket.id,
        messageId: message.id,
        fileKey: key,
      });
    }
  }

  const completion = Promise.allSettled(
    Array.from({ length: clientCount }, sendReports),
  );
  return {
    reports,
    errorStatuses,
    async waitForProgress() {
      const expectedCount = reports.length + 2 * clientCount;
      await waitUntil(
        () => reports.length >= expectedCount,
        PROGRESS_TIMEOUT_MS,
      );
    },
    // Lets each client finish its current report.
    stopLoad() {
      isStopping = true;
      return completion;
    },
    abortLoad() {
      isStopping = true;
      abortController.abort();
    },
  };
}
