export const accountJobs = { tasks: {}, schedules: [] };
