import { object } from 'yup';
import { NO_ASSIGNEE, TICKET_CATEGORIES } from '../enums.js';
import {
  DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  TITLE_LENGTH,
} from '../limits.js';
import { TICKET_STATUSES } from '../ticketStatus.js';
import {
  PAGE_FIELDS,
  SEARCH_PAGE_FIELDS,
  buildBooleanField,
  buildEnumField,
  buildIdField,
  buildLineField,
  buildListField,
  buildTextField,
} from './fields.js';

const ticketStatus = buildEnumField(TICKET_STATUSES);
const category = buildEnumField(TICKET_CATEGORIES);

export const createTicketSchema = object({
  id: buildIdField().required(),
  category: category.required(),
  originalText: buildTextField(DESCRIPTION_LENGTH).required(),
  title: buildLineField(TITLE_LENGTH).nullable(),
  propertyId: buildIdField().required(),
  unitId: buildIdField().nullable(),
  reporterId: buildIdField().nullable(),
  photoKeys: buildListField(buildIdField(), MAX_PHOTO_COUNT).default([]),
});

export const updateTicketSchema = object({
  status: ticketStatus,
  expectedStatus: ticketStatus,
  assigneeId: buildIdField().nullable(),
  title: buildLineField(TITLE_LENGTH),
  category,
});

export const listTicketsSchema = object({
  ...SEARCH_PAGE_FIELDS,
  status: buildListField(ticketStatus, TICKET_STATUSES.length),
  propertyId: buildIdField(),
  assigneeId: buildIdField(NO_ASSIGNEE),
  category,
  longRunner: buildBooleanField(),
});

export const listHistorySchema = object(PAGE_FIELDS);
