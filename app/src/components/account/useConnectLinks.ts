import { useEffect } from 'react';
import { Linking } from 'react-native';
import { followConnectLink } from '../../services/account/connect';
import { showError } from '../../services/prompts';
import { useAppStore } from '../../store/hooks';

/** Follows links that point the app at a server, the one that launched it included. */
export function useConnectLinks(): void {
  const store = useAppStore();
  useEffect(() => {
    const follow = (link: string | null): void =>
      void (link && followConnectLink(store, link).catch(showError));
    void Linking.getInitialURL().then(follow);
    const links = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  }, [store]);
}
