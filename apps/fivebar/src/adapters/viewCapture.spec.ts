import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

test('capturePng resolves with base64 rather than a temporary file', async () => {
  captureRef.mockImplementation(async (_, { result = 'tmpfile' }) =>
    result === 'base64' ? 'iVBORw0KGgo=' : 'file:///external/capture.png',
  );

  await expect(viewCapture.capturePng(viewRef)).resolves.toBe('iVBORw0KGgo=');
});

test('capturePng requests a PNG from the iOS renderer that supports tall views', async () => {
  await viewCapture.capturePng(viewRef);

  expect(captureRef).toHaveBeenLastCalledWith(
    viewRef,
    expect.objectContaining({ format: 'png', useRenderInContext: true }),
  );
});

test('capturePng rejects when captureRef throws synchronously', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('RNViewShot is undefined');
  });

  await expect(viewCapture.capturePng(viewRef)).rejects.toThrow(
    'RNViewShot is undefined',
  );
});
