import type { Services } from '../services';

/** Work that goes on while the journal is open. It returns a way to stop it. */
export type Job = (services: Services) => () => void;

export function stopAll(...stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

/** Runs `work` now, whenever the app comes to the front, and when the day turns. */
export function onEachVisit({ ports, view }: Services, work: () => void): () => void {
  work();
  return stopAll(
    ports.watchForeground((active) => active && work()),
    view.subscribe(({ today }, before) => today !== before.today && work())
  );
}
