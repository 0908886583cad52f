import { useNavigation } from '@react-navigation/native';
import type { Profile } from '../domain/profile';
import { updateProfile } from '../services/profile';
import { useLocalMutation } from './queries/useLocalMutation';

/** Returns a function that stores profile changes and then closes the screen. */
export function useProfileSubmission(): (changes: Partial<Profile>) => void {
  const navigation = useNavigation();
  const { mutate } = useLocalMutation(updateProfile);
  return changes => mutate(changes, { onSuccess: () => navigation.goBack() });
}
