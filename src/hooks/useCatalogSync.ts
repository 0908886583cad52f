import { useIsFocused, useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { uploadCardReports } from '../services/cardReports';
import { updateCatalog } from '../services/catalogUpdates';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Sends queued card reports and fetches catalog changes after each launch, foreground and
 * reconnect. Changes apply only while the calling screen is focused, so never during a review or a
 * challenge. A failed or postponed update is retried when that screen is focused again.
 */
export function useCatalogSync(): void {
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    services.lifecycle.subscribe,
    services.lifecycle.isForeground,
  );
  const isActive = useIsOnline() && isForeground;
  const isCatalogCurrent = useRef(false);

  useEffect(() => {
    isCatalogCurrent.current = false;
    if (isActive) {
      uploadCardReports(services).catch(noop);
    }
  }, [services, isActive]);

  useEffect(() => {
    if (isActive && isFocused && !isCatalogCurrent.current) {
      updateCatalog(services, navigation.isFocused).then(isCurrent => {
        isCatalogCurrent.current = isCurrent;
      }, noop);
    }
  }, [services, navigation, isActive, isFocused]);
}
