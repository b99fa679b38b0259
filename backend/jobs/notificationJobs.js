import {
  sendEventEmail,
  sendPush,
  sendUnreadMessagesEmail,
} from '../services/notificationDelivery.js';
import { dispatchNotification } from '../services/notificationDispatch.js';
import { sendProviderEmail } from '../services/notificationProviderEmail.js';
import {
  notifyLongRunners,
  notifyOverdueReplies,
} from '../services/notificationReminders.js';

export const notificationJobs = {
  tasks: {
    dispatchNotification,
    sendPush,
    sendEventEmail,
    sendUnreadMessagesEmail,
    sendProviderEmail,
    notifyLongRunners,
    notifyOverdueReplies,
  },
  schedules: [
    { task: 'notifyLongRunners', match: '0 * * * *' },
    { task: 'notifyOverdueReplies', match: '0 * * * *' },
  ],
};
