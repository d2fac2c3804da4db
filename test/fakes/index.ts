export { createFakeDatabase } from './fakeDatabase';
export { CAPTURED_PNG_BASE64 } from './fakeFiles';
export { createFakeRandomSource } from './fakeRandomSource';
export { createFakeServices } from './fakeServices';
