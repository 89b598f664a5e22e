export const PREVIEW_URL = 'http://127.0.0.1:5281';
export const LIVE_PREVIEW_URL = 'http://127.0.0.1:5282';
