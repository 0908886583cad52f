import type { PermissionStatus } from './device';

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  { status: 'saved'; fileName: string } | { status: 'cancelled' | 'denied' };

/** The profile photo, which stays in the app's own storage. */
export interface PhotoGateway {
  /** Never prompts. */
  getCameraPermission(): Promise<PermissionStatus>;
  /** Requests the camera permission if `source` needs it, and copies the photo to a new file. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** The directory changes when iOS updates the app, so store only `fileName`. */
  getPhotoUri(fileName: string): string;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}
