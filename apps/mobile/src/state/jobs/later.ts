import { followHealth } from './followHealth';
import { stopAll, type Job } from './job';
import { remind } from './remind';
import { serveWidgets } from './serveWidgets';
import { tidyUp } from './tidyUp';
import { workAhead } from './workAhead';

const JOBS: Job[] = [tidyUp, serveWidgets, followHealth, remind, workAhead];

/** The jobs that Today does not need. Their code is loaded once it is on screen. */
export const startLaterJobs: Job = (services) => stopAll(...JOBS.map((job) => job(services)));
