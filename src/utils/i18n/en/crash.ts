export const crash = {
  title: 'That screen stopped working',
  message: 'Nothing was erased. Go back to your jobs and carry on from there.',
  backToJobs: 'Back to Jobs',
} as const;
