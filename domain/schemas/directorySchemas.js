import { object } from 'yup';
import { ROLES, UNIT_TYPES } from '../enums.js';
import { NAME_LENGTH } from '../limits.js';
import {
  SEARCH_PAGE_FIELDS,
  buildBooleanField,
  buildEmailField,
  buildEnumField,
  buildIdField,
  buildIntegerField,
  buildLanguageField,
  buildLineField,
  buildListField,
  buildPhoneField,
  buildUrlField,
} from './fields.js';

const MAX_UNITS_PER_RESIDENT = 500;
const MAX_TRADE_COUNT = 20;

const requiredId = buildIdField().required();
const requiredName = buildLineField(NAME_LENGTH).required();

export const updateOrganisationSchema = object({
  name: buildLineField(NAME_LENGTH),
  managerLanguage: buildLanguageField(),
  longRunnerDays: buildIntegerField({ min: 1, max: 365 }),
  emergencyPhone: buildPhoneField(),
  privacyUrl: buildUrlField(),
  imprintUrl: buildUrlField(),
});

export const createOrganisationSchema = object({
  name: requiredName,
  language: buildLanguageField().required(),
  adminName: requiredName,
  adminEmail: buildEmailField().required(),
});

export const createPropertySchema = object({
  id: requiredId,
  name: requiredName,
  street: requiredName,
  postcode: buildLineField({ max: 12 }).required(),
  city: requiredName,
});

export const updatePropertySchema = createPropertySchema.omit(['id']).partial();

export const listPropertiesSchema = object(SEARCH_PAGE_FIELDS);

export const createUnitSchema = object({
  id: requiredId,
  propertyId: requiredId,
  label: buildLineField({ max: 60 }).required(),
  type: buildEnumField(UNIT_TYPES).required(),
});

export const updateUnitSchema = createUnitSchema
  .pick(['label', 'type'])
  .partial();

export const listUnitsSchema = object({
  ...SEARCH_PAGE_FIELDS,
  propertyId: buildIdField(),
});

export const createProviderSchema = object({
  id: requiredId,
  companyName: requiredName,
  trades: buildListField(buildLineField({ max: 60 }), MAX_TRADE_COUNT),
  email: buildEmailField().required(),
  phone: buildPhoneField(),
  language: buildLanguageField(),
});

export const updateProviderSchema = createProviderSchema
  .omit(['id'])
  .partial()
  .shape({ active: buildBooleanField() });

export const listProvidersSchema = object({
  ...SEARCH_PAGE_FIELDS,
  active: buildBooleanField(),
});

export const inviteUserSchema = object({
  id: requiredId,
  role: buildEnumField(ROLES).required(),
  email: buildEmailField().required(),
  displayName: requiredName,
  language: buildLanguageField(),
  phone: buildPhoneField(),
  isAdmin: buildBooleanField(),
  unitIds: buildListField(buildIdField(), MAX_UNITS_PER_RESIDENT),
  ownedUnitIds: buildListField(buildIdField(), MAX_UNITS_PER_RESIDENT),
  providerId: buildIdField().nullable(),
});

export const updateUserSchema = inviteUserSchema
  .omit(['id', 'role', 'providerId'])
  .partial()
  .shape({ active: buildBooleanField() });

export const listUsersSchema = object({
  ...SEARCH_PAGE_FIELDS,
  role: buildEnumField(ROLES),
  propertyId: buildIdField(),
  unitId: buildIdField(),
  providerId: buildIdField(),
  active: buildBooleanField(),
});
