export const APP_PORT = 8091;
export const SERVER_PORT = 8001;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
