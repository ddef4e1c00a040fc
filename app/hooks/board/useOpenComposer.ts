import { useNavigation } from '@react-navigation/native';
import { useAsMember } from '@/hooks/accounts/useAsMember';

/** Starts a new post, tagged with the spot if one is given. A guest signs in first. */
export function useOpenComposer(spotId: string | undefined): () => void {
  const navigation = useNavigation();
  const asMember = useAsMember();
  return () => asMember(() => navigation.navigate('WritePost', { spotId }));
}
