export type * from './database';
export type * from './device';
export type * from './DeviceServices';
export type * from './files';
