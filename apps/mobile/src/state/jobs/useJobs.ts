import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import type { Services } from '../services';
import { carryForward } from './carryForward';
import { followClock } from './followClock';
import { stopAll } from './job';
import { saveOnLeaving } from './saveOnLeaving';

const AUTOSAVE_AFTER_MS = 500;

export function useJobs(services: Services): void {
  const { autosave, notices } = services;
  const loaded = useStore(services.page, (page) => page.loaded);
  const saveSoon = useDebouncedCallback(autosave.flush, AUTOSAVE_AFTER_MS);

  useEffect(() => {
    autosave.onStaged(saveSoon);
    return () => autosave.onStaged(null);
  }, [autosave, saveSoon]);

  useEffect(() => {
    if (!loaded) return;
    const stops = [followClock, saveOnLeaving, carryForward].map((job) => job(services));
    let stopped = false;
    import('./later')
      .then(({ startLaterJobs }) => stopped || stops.push(startLaterJobs(services)))
      .catch(notices.fail);
    return () => {
      stopped = true;
      stopAll(...stops)();
    };
  }, [services, notices, loaded]);
}
