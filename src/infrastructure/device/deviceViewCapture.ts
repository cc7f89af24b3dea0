import type { Component } from 'react';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../../application/ports/ViewCapture';
import { importNativeFile } from './fileTransfer';

export const deviceViewCapture: ViewCapture = {
  capture: async (view, format) => {
    const location = await captureRef(view as Component, {
      ...format,
      result: 'tmpfile',
      // iOS's default, drawViewHierarchyInRect, returns a blank image for a large view.
      useRenderInContext: true,
    });
    try {
      return await importNativeFile(location);
    } finally {
      releaseCapture(location);
    }
  },
};
