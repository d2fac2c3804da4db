export * from './MissingRecordRedirect';
export * from './routes';
export * from './useAppNavigation';
export * from './useIsRouteVisible';
