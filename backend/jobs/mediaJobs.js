export const mediaJobs = { tasks: {}, schedules: [] };
