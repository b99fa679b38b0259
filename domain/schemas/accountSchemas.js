import { object } from 'yup';
import { NAME_LENGTH, PASSWORD_LENGTH } from '../limits.js';
import {
  buildBooleanField,
  buildEmailField,
  buildLanguageField,
  buildLineField,
  buildPasswordField,
  buildPhoneField,
} from './fields.js';

const existingPassword = buildPasswordField({ max: PASSWORD_LENGTH.max });
const newPassword = buildPasswordField(PASSWORD_LENGTH).required();
const linkToken = buildLineField({ max: 200 }).required();

export const loginSchema = object({
  email: buildEmailField().required(),
  password: existingPassword.required(),
});

export const requestMagicLinkSchema = object({
  email: buildEmailField().required(),
});

export const acceptMagicLinkSchema = object({ token: linkToken });

export const acceptInviteSchema = object({
  token: linkToken,
  password: newPassword,
  language: buildLanguageField(),
});

export const updateAccountSchema = object({
  displayName: buildLineField(NAME_LENGTH),
  phone: buildPhoneField(),
  language: buildLanguageField(),
  notifyByPush: buildBooleanField(),
  notifyByEmail: buildBooleanField(),
});

export const changePasswordSchema = object({
  currentPassword: existingPassword.nullable(),
  password: newPassword,
});

export const registerPushTokenSchema = object({
  token: buildLineField({ max: 512 }).required(),
});
