import { object } from 'yup';
import { THREAD_FILTERS } from '../enums.js';
import {
  MAX_FILE_COUNT,
  MAX_PHOTO_COUNT,
  MESSAGE_LENGTH,
  TITLE_LENGTH,
} from '../limits.js';
import {
  PAGE_FIELDS,
  REQUIRED_ERROR,
  buildEnumField,
  buildIdField,
  buildIntegerField,
  buildLanguageField,
  buildLineField,
  buildListField,
  buildTextField,
} from './fields.js';

const sequenceNumber = buildIntegerField({ min: 0, max: 2 ** 31 - 1 });

function hasTextOrAttachment(text, { parent: message }) {
  return Boolean(text || message.photoKeys?.length || message.fileKeys?.length);
}

export const createThreadSchema = object({
  id: buildIdField().required(),
  ticketId: buildIdField().required(),
  residentId: buildIdField().required(),
  subject: buildLineField(TITLE_LENGTH).required(),
});

export const updateThreadSchema = object({
  answeredSequenceNumber: sequenceNumber.required(),
});

export const readThreadSchema = object({
  sequenceNumber: sequenceNumber.required(),
});

export const listThreadsSchema = object({
  ...PAGE_FIELDS,
  ticketId: buildIdField(),
  filter: buildEnumField(THREAD_FILTERS),
});

export const createMessageSchema = object({
  id: buildIdField().required(),
  text: buildTextField(MESSAGE_LENGTH)
    .nullable()
    .test('content', REQUIRED_ERROR, hasTextOrAttachment),
  photoKeys: buildListField(buildIdField(), MAX_PHOTO_COUNT).default([]),
  fileKeys: buildListField(buildIdField(), MAX_FILE_COUNT).default([]),
  answeredSequenceNumber: sequenceNumber.nullable(),
});

export const updateMessageSchema = object({
  lang: buildLanguageField().required(),
});

export const listMessagesSchema = object(PAGE_FIELDS);
