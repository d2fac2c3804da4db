export * from '../../dev/sampleData/addSampleGroup';
export * from './groupList';
export * from './renderFivebar';
export * from './testStore';
