import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStoreValue } from '../hooks/useStore';

/** Takes a sign-in link to the Account screen, which deals with it. */
export function useSignInLinkRoute(): void {
  const navigation = useNavigation();
  const link = useStoreValue(state => state.session.openedLink);
  useEffect(() => {
    if (link) {
      // Merging keeps the way back for someone who was sent there to sign in.
      navigation.navigate('Account', undefined, { merge: true, pop: true });
    }
  }, [link, navigation]);
}
