export * from '../../dev/sampleData/addSampleGroup';
export * from './renderFivebar';
export * from './testStore';
