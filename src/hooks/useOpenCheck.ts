import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenCheck() {
  const navigation = useNavigation();
  return useCallback(
    (checkId: string) => navigation.navigate('CheckDetail', { checkId }),
    [navigation],
  );
}
