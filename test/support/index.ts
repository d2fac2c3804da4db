export * from '../../dev/sampleData/addSampleGroup';
export * from './counterEditorSteps';
export * from './groupList';
export * from './keypadSteps';
export * from './backupFiles';
export * from './renderFivebar';
export * from './screenQueries';
export * from './testStore';
