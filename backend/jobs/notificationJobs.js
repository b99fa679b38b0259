export const notificationJobs = { tasks: {}, schedules: [] };
