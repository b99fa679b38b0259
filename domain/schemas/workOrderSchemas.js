import { object } from 'yup';
import { WORK_ORDER_KINDS } from '../enums.js';
import { MESSAGE_LENGTH } from '../limits.js';
import { WORK_ORDER_STATUSES } from '../workOrderStatus.js';
import {
  PAGE_FIELDS,
  buildDateField,
  buildEnumField,
  buildIdField,
  buildListField,
  buildTextField,
} from './fields.js';

const workOrderStatus = buildEnumField(WORK_ORDER_STATUSES);

export const createWorkOrderSchema = object({
  id: buildIdField().required(),
  ticketId: buildIdField().required(),
  providerId: buildIdField().required(),
  kind: buildEnumField(WORK_ORDER_KINDS).required(),
  note: buildTextField(MESSAGE_LENGTH).nullable(),
  dueDate: buildDateField().nullable(),
});

export const updateWorkOrderSchema = object({
  status: workOrderStatus.required(),
  declineReason: buildTextField(MESSAGE_LENGTH)
    .nullable()
    .when('status', { is: 'declined', then: field => field.required() }),
});

export const listWorkOrdersSchema = object({
  ...PAGE_FIELDS,
  status: buildListField(workOrderStatus, WORK_ORDER_STATUSES.length),
  ticketId: buildIdField(),
});
