import { updateOrganisationSchema } from '@domelda/domain';
import { findOrganisation } from '../models/organisationModel.js';
import { serializeOrganisation } from '../serializers/organisationSerializer.js';
import { changeOrganisationSettings } from '../services/organisationSettings.js';
import { parseInput } from '../utils/parseInput.js';

export async function getOrganisation({ context, user }, response) {
  const organisation = await findOrganisation(context.database, user.orgId);
  response.json(serializeOrganisation(organisation));
}

export async function updateOrganisation({ context, user, body }, response) {
  const changes = parseInput(updateOrganisationSchema, body);
  const organisation = await changeOrganisationSettings(context, user, changes);
  response.json(serializeOrganisation(organisation));
}
