import { useServices } from './useServices';
import { useSetting } from './useSetting';

export function useProfilePhotoUri(): string | null {
  const { photoGateway } = useServices();
  const fileName = useSetting('photoFileName');
  return fileName === null ? null : photoGateway.getPhotoUri(fileName);
}
