import { v4 as createUuid } from 'uuid';
import artwork from '../../src/assets/artwork.json';
import type { PermissionStatus } from '../../src/types/device';
import type { PhotoGateway } from '../../src/types/photoGateway';

export interface FakePhotoGateway extends PhotoGateway {
  cameraPermission: PermissionStatus;
  /** What the user answers to the system's prompt. */
  promptResponse: 'granted' | 'denied';
  fileNames: string[];
}

export function createFakePhotoGateway(): FakePhotoGateway {
  const gateway: FakePhotoGateway = {
    cameraPermission: 'undetermined',
    promptResponse: 'granted',
    fileNames: [],
    getCameraPermission: async () => gateway.cameraPermission,
    async pickPhoto(source) {
      if (source === 'camera' && gateway.cameraPermission === 'undetermined') {
        gateway.cameraPermission = gateway.promptResponse;
      }
      if (source === 'camera' && gateway.cameraPermission === 'denied') {
        return { status: 'denied' };
      }
      const fileName = `${createUuid()}.jpg`;
      gateway.fileNames.push(fileName);
      return { status: 'saved', fileName };
    },
    getPhotoUri: () => `data:image/svg+xml;base64,${btoa(artwork.welcome.light)}`,
    async deletePhoto(fileName) {
      gateway.fileNames = gateway.fileNames.filter(name => name !== fileName);
    },
  };
  return gateway;
}
