import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves after the render in which `isDone` becomes true, when a discard guard is already off. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);
}
