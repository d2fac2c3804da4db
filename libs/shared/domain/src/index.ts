export * from './contrast';
export * from './defaults';
export * from './limits';
export * from './models';
export * from './numberFormat';
export * from './palettes';
export * from './text';
