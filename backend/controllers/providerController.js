import {
  createProviderSchema,
  listProvidersSchema,
  updateProviderSchema,
} from '@domelda/domain';
import { findProvider, listProviders } from '../models/providerModel.js';
import { serializeProvider } from '../serializers/directorySerializers.js';
import {
  createProvider,
  deleteProvider,
  updateProvider,
} from '../services/providers.js';
import { createResourceController } from './createResourceController.js';

export const providerController = createResourceController({
  recordName: 'Provider',
  listSchema: listProvidersSchema,
  createSchema: createProviderSchema,
  updateSchema: updateProviderSchema,
  listRecords: listProviders,
  findRecord: findProvider,
  createRecord: createProvider,
  updateRecord: updateProvider,
  deleteRecord: deleteProvider,
  serializeRecord: serializeProvider,
});
