import {
  getBadgeCounts,
  getDashboard,
} from '../controllers/dashboardController.js';
import {
  createTicket,
  getTicket,
  listTicketHistory,
  listTickets,
  updateTicket,
} from '../controllers/ticketController.js';
import { requireRole } from '../middlewares/authentication.js';

const requireTicketRole = requireRole('manager', 'resident');

export function addTicketRoutes(router) {
  router.get('/tickets', requireTicketRole, listTickets);
  router.post('/tickets', requireTicketRole, createTicket);
  router.get('/tickets/:id', requireTicketRole, getTicket);
  router.patch('/tickets/:id', requireTicketRole, updateTicket);
  router.get('/tickets/:id/history', requireTicketRole, listTicketHistory);
  router.get('/dashboard', requireRole('manager'), getDashboard);
  router.get('/account/counts', getBadgeCounts);
}
