import {
  deleteAccount,
  getAccount,
  registerPushToken,
  updateAccount,
  updatePassword,
} from '../controllers/accountController.js';

export function addAccountRoutes(router) {
  router.get('/account', getAccount);
  router.patch('/account', updateAccount);
  router.delete('/account', deleteAccount);
  router.put('/account/password', updatePassword);
  router.post('/account/push-tokens', registerPushToken);
}
