import type { PhotoResult, PhotoSource } from '../types/photoGateway';
import type { Services } from './services';

async function replacePhotoFile(
  { photoGateway, settings }: Services,
  photoFileName: string | null,
): Promise<void> {
  const previousFileName = settings.getState().photoFileName;
  await settings.updateSettings({ photoFileName });
  if (previousFileName !== null) {
    await photoGateway.deletePhoto(previousFileName);
  }
}

/** Keeps the current photo when the learner cancels or refuses the permission. */
export async function changeProfilePhoto(
  services: Services,
  source: PhotoSource,
): Promise<PhotoResult['status']> {
  const result = await services.photoGateway.pickPhoto(source);
  if (result.status === 'saved') {
    await replacePhotoFile(services, result.fileName);
  }
  return result.status;
}

export function removeProfilePhoto(services: Services): Promise<void> {
  return replacePhotoFile(services, null);
}
