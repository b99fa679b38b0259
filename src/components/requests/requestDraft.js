import {
  createTicketSchema,
  suggestTitle,
  validateInput,
} from '@domelda/domain';

// The queue adds `id` and `photoKeys`. The wizard always shows a title, so a
// blank one is an error.
const requestSchema = createTicketSchema
  .pick(['category', 'originalText', 'propertyId', 'unitId'])
  .shape({ title: createTicketSchema.fields.title.required() });

// Returns each of `units`, then each property's common area (unitId null).
export function listLocations(units) {
  const unitLocations = units.map(
    ({ id, label, propertyId, propertyName }) => ({
      id,
      propertyId,
      propertyName,
      unitId: id,
      unitLabel: label,
    }),
  );
  const namesByPropertyId = new Map(
    units.map(unit => [unit.propertyId, unit.propertyName]),
  );
  const commonAreas = [...namesByPropertyId].map(([id, propertyName]) => ({
    id,
    propertyId: id,
    propertyName,
    unitId: null,
  }));
  return [...unitLocations, ...commonAreas];
}

// Applies the defaults to the wizard's draft. The title follows the description
// until it is edited, and a location is preselected only with a single unit.
export function buildRequest(draft, units) {
  const locations = listLocations(units);
  const defaultLocation = units.length === 1 ? locations[0] : undefined;
  const location =
    locations.find(({ id }) => id === draft.locationId) ?? defaultLocation;

  return {
    category: draft.category,
    originalText: draft.text,
    photos: draft.photos,
    title: draft.title ?? suggestTitle(draft.text),
    locationId: location?.id,
    propertyId: location?.propertyId,
    unitId: location?.unitId,
  };
}

export function validateRequest(request) {
  return validateInput(requestSchema, request);
}
