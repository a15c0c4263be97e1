import { useEffect } from 'react';

import { useLanguagePacks } from '@/providers/language-packs-provider';
import { useServices } from '@/providers/services-provider';

/** Fetches the list of packs now and on each reconnection. After sign-in, sync supplies it. */
export function useLanguageListRefresh(): void {
  const { createApiClient, network } = useServices();
  const languagePacks = useLanguagePacks();

  useEffect(() => {
    function refreshList(isConnected: boolean): void {
      if (!isConnected) return;
      // Without the list, the picker still offers the languages that the phone has.
      createApiClient(null)
        .listLanguages()
        .then(languagePacks.setAvailable)
        .catch(() => undefined);
    }
    void network.isConnected().then(refreshList);
    return network.subscribe(refreshList);
  }, [createApiClient, network, languagePacks]);
}
