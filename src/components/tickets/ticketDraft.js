import { createTicketSchema, validateInput } from '@domelda/domain';
import { buildRequest } from '../requests/requestDraft';

// The queue adds `id` and `photoKeys`.
const ticketSchema = createTicketSchema.omit(['id', 'photoKeys']);
const residentTicketSchema = ticketSchema.shape({
  reporterId: ticketSchema.fields.reporterId.required(),
});

export const TICKET_SCOPES = ['resident', 'property'];

// A manager's draft holds `resident` and `locationId` for the scope 'resident',
// and `property` and `unit` for the scope 'property'.
export const DRAFT_DEFAULTS = { scope: 'resident', title: '' };

// Returns { locationId, propertyId, unitId }, with the wizard's default.
export function getResidentLocation(draft) {
  const { locationId, propertyId, unitId } = buildRequest(
    draft,
    draft.resident?.units ?? [],
  );
  return { locationId, propertyId, unitId };
}

export function validateTicketDraft(draft) {
  const { scope, category, title, text, resident, property, unit } = draft;
  const content = { category, title, originalText: text };
  if (scope === 'property') {
    return validateInput(ticketSchema, {
      ...content,
      propertyId: property?.id,
      unitId: unit?.id,
    });
  }
  const { propertyId, unitId } = getResidentLocation(draft);
  return validateInput(residentTicketSchema, {
    ...content,
    propertyId,
    unitId,
    reporterId: resident?.id,
  });
}
