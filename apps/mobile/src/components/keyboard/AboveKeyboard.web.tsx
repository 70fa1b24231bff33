// The page itself gets shorter while a browser's keyboard is open.
export { Fragment as AboveKeyboard } from 'react';
