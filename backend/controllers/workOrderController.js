import {
  createWorkOrderSchema,
  listWorkOrdersSchema,
  updateWorkOrderSchema,
} from '@domelda/domain';
import { mapPage } from '../database/pagination.js';
import { findWorkOrder, findWorkOrderPage } from '../models/workOrderModel.js';
import { serializeWorkOrder } from '../serializers/workOrderSerializer.js';
import {
  changeWorkOrderStatus,
  forwardTicket,
} from '../services/workOrderService.js';
import { requireRecord } from '../utils/HttpError.js';
import { parseInput, parsePathId } from '../utils/parseInput.js';

async function loadWorkOrder({ context, user }, workOrderId) {
  const workOrder = requireRecord(
    await findWorkOrder(context.database, user, workOrderId),
    'Work order',
  );
  return serializeWorkOrder(workOrder, user);
}

export async function listWorkOrders(request, response) {
  const { context, user } = request;
  const page = await findWorkOrderPage(
    context.database,
    user,
    parseInput(listWorkOrdersSchema, request.query),
  );
  response.json(
    mapPage(page, workOrder => serializeWorkOrder(workOrder, user)),
  );
}

export async function getWorkOrder(request, response) {
  response.json(await loadWorkOrder(request, parsePathId(request)));
}

export async function createWorkOrder(request, response) {
  const input = parseInput(createWorkOrderSchema, request.body);
  const isCreated = await forwardTicket(request.context, request.user, input);
  response
    .status(isCreated ? 201 : 200)
    .json(await loadWorkOrder(request, input.id));
}

export async function updateWorkOrder(request, response) {
  const workOrderId = parsePathId(request);
  const changes = parseInput(updateWorkOrderSchema, request.body);
  await changeWorkOrderStatus(
    request.context,
    request.user,
    workOrderId,
    changes,
  );
  response.json(await loadWorkOrder(request, workOrderId));
}
