import type { ViewCapture } from '@fivebar/shared-services';
import { captureRef } from 'react-native-view-shot';

export const viewCapture: ViewCapture = {
  // async converts the synchronous throw of captureRef into a rejection.
  async capturePng(viewRef) {
    return captureRef(viewRef, {
      format: 'png',
      // On Android, 'tmpfile' may use the external cache, which react-native-share cannot serve.
      result: 'base64',
      // The default iOS renderer reports success with a blank image for a very tall view.
      useRenderInContext: true,
    });
  },
};
