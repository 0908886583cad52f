import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { uploadCardReports } from '../services/cardReports';
import { updateCatalog } from '../services/catalogUpdates';
import { useServices } from './useServices';

/**
 * Sends queued card reports and fetches catalog changes after each launch, foreground and
 * reconnect. Changes apply only while the calling screen is focused, so never during a review or a
 * challenge. A failed or postponed update is retried when that screen is focused again.
 */
export function useCatalogSync(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const { lifecycle, network } = services;
    let isCatalogCurrent = false;

    function refreshCatalog(): void {
      if (!isCatalogCurrent && network.isOnline() && navigation.isFocused()) {
        updateCatalog(services, navigation.isFocused).then(isCurrent => {
          isCatalogCurrent = isCurrent;
        }, noop);
      }
    }

    function exchangeChanges(): void {
      if (network.isOnline() && lifecycle.isForeground()) {
        isCatalogCurrent = false;
        refreshCatalog();
        uploadCardReports(services).catch(noop);
      }
    }

    exchangeChanges();
    const unsubscribers = [
      network.subscribe(exchangeChanges),
      lifecycle.subscribe(exchangeChanges),
      navigation.addListener('focus', refreshCatalog),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [services, navigation]);
}
