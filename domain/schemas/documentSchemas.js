import { object } from 'yup';
import { DOCUMENT_SCOPES } from '../enums.js';
import { TITLE_LENGTH } from '../limits.js';
import {
  SEARCH_PAGE_FIELDS,
  buildBooleanField,
  buildEnumField,
  buildIdField,
  buildLineField,
} from './fields.js';

export const createDocumentSchema = object({
  id: buildIdField().required(),
  title: buildLineField(TITLE_LENGTH).required(),
  fileKey: buildIdField().required(),
  scope: buildEnumField(DOCUMENT_SCOPES).required(),
  scopeId: buildIdField()
    .nullable()
    .when('scope', { is: 'org', otherwise: field => field.required() }),
  ownersOnly: buildBooleanField().default(false),
});

export const listDocumentsSchema = object(SEARCH_PAGE_FIELDS);

export const getMediaSchema = object({ size: buildEnumField(['thumbnail']) });
