export * from './actions';
export * from './queries';
export * from './renderApp';
export * from './servers';
export * from './units';
