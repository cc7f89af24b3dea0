import type { FakeDevice } from './fakeDevice';
import { defineAsyncMethods } from './nativeCalls';

function getCameraPermissionName({ isIos }: FakeDevice) {
  return `${isIos ? 'ios' : 'android'}.permission.CAMERA`;
}

export function hasCameraPermission(device: FakeDevice) {
  return (
    device.permissionRequests.includes(getCameraPermissionName(device)) &&
    device.user.cameraPermission === 'granted'
  );
}

/** react-native-permissions. The Podfile and the manifest declare only the camera. */
export function createPermissionsModule(device: FakeDevice) {
  return defineAsyncMethods(device, {
    request(permission) {
      device.permissionRequests.push(permission);
      return permission === getCameraPermissionName(device)
        ? device.user.cameraPermission
        : 'unavailable';
    },
  });
}
