import { stopAll, type Job } from './job';
import { tidyUp } from './tidyUp';

const JOBS: Job[] = [tidyUp];

/** The jobs that Today does not need. Their code is loaded once it is on screen. */
export const startLaterJobs: Job = (services) => stopAll(...JOBS.map((job) => job(services)));
