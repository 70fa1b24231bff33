import type { SetAppearance } from './types';

export const setAppearance: SetAppearance = async (choice, ground) => {
  document.documentElement.dataset.theme = choice;
  for (const tag of document.querySelectorAll('meta[name="theme-color"]')) {
    tag.setAttribute('content', ground);
  }
};
