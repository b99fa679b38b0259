import {
  createUnitSchema,
  listUnitsSchema,
  updateUnitSchema,
} from '@domelda/domain';
import { findUnit, listUnits } from '../models/unitModel.js';
import { serializeUnit } from '../serializers/directorySerializers.js';
import { createUnit, deleteUnit, updateUnit } from '../services/units.js';
import { createResourceController } from './createResourceController.js';

export const unitController = createResourceController({
  recordName: 'Unit',
  listSchema: listUnitsSchema,
  createSchema: createUnitSchema,
  updateSchema: updateUnitSchema,
  listRecords: listUnits,
  findRecord: findUnit,
  createRecord: createUnit,
  updateRecord: updateUnit,
  deleteRecord: deleteUnit,
  serializeRecord: serializeUnit,
});
