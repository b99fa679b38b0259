import admin from './admin.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import errors from './errors.json';
import languages from './languages.json';
import photos from './photos.json';
import requests from './requests.json';
import settings from './settings.json';
import threads from './threads.json';
import tickets from './tickets.json';
import workOrders from './workOrders.json';

export default {
  admin,
  auth,
  common,
  dashboard,
  documents,
  errors,
  languages,
  photos,
  requests,
  settings,
  threads,
  tickets,
  workOrders,
};
