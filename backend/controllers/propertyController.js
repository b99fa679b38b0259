import {
  createPropertySchema,
  listPropertiesSchema,
  updatePropertySchema,
} from '@domelda/domain';
import { findProperty, listProperties } from '../models/propertyModel.js';
import { serializeProperty } from '../serializers/directorySerializers.js';
import {
  createProperty,
  deleteProperty,
  updateProperty,
} from '../services/properties.js';
import { createResourceController } from './createResourceController.js';

export const propertyController = createResourceController({
  recordName: 'Property',
  listSchema: listPropertiesSchema,
  createSchema: createPropertySchema,
  updateSchema: updatePropertySchema,
  listRecords: listProperties,
  findRecord: findProperty,
  createRecord: createProperty,
  updateRecord: updateProperty,
  deleteRecord: deleteProperty,
  serializeRecord: serializeProperty,
});
