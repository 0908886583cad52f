import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';
import type { PermissionStatus } from '../types/device';
import type { PhotoGateway } from '../types/photoGateway';
import { convertPathToUri, convertUriToPath, deleteFileIfExists, fileSystem } from './files';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// The library's `denied` means that a prompt may still appear. Android's check never reports
// `blocked`, so only a request reveals a permanent refusal there.
const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 512,
  maxHeight: 512,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function getPhotoPath(fileName: string): string {
  return `${fileSystem.dirs.DocumentDir}/${fileName}`;
}

export const photoGateway: PhotoGateway = {
  getCameraPermission: async () => PERMISSION_STATUSES[await check(CAMERA_PERMISSION)],
  async pickPhoto(source) {
    if (source === 'camera' && (await request(CAMERA_PERMISSION)) !== 'granted') {
      return { status: 'denied' };
    }
    const response = await (source === 'camera'
      ? launchCamera({ ...PICKER_OPTIONS, cameraType: 'front', presentationStyle: 'fullScreen' })
      : launchImageLibrary(PICKER_OPTIONS));
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const temporaryUri = response.assets?.[0]?.uri;
    if (!temporaryUri) {
      throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
    }
    const fileName = `${createUuid()}.jpg`;
    await fileSystem.cp(convertUriToPath(temporaryUri), getPhotoPath(fileName));
    return { status: 'saved', fileName };
  },
  getPhotoUri: fileName => convertPathToUri(getPhotoPath(fileName)),
  deletePhoto: fileName => deleteFileIfExists(getPhotoPath(fileName)),
};
