// Not the port of `npm start`, so that both can run at once.
export const APP_PORT = process.env.PORT || '4816';
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
