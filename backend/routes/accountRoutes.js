import { getAccount } from '../controllers/accountController.js';

export function addAccountRoutes(router) {
  router.get('/account', getAccount);
}
