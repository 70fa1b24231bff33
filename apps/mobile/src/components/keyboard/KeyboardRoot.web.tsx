// A browser moves the page for its keyboard by itself, so the library stays out of its bundle.
export { Fragment as KeyboardRoot } from 'react';
