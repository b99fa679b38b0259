export const translationJobs = { tasks: {}, schedules: [] };
