import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui';
import { parsePropertyId } from '@/domain/propertyId';
import { useProfile } from '@/hooks/useProfile';
import { isRequestError, type RequestErrorCode } from '@/services/api/errors';
import type { PropertyDetails } from '@/types/property';

type SearchState = { text: string; isSearching?: boolean; errorCode?: RequestErrorCode };

export type PropertySearch = SearchState & {
  /** Whether the user is entering an ID. The recent properties show meanwhile. */
  isActive: boolean;
  activate: () => void;
  deactivate: () => void;
  /** Also abandons a search in progress. */
  setText: (text: string) => void;
  submit: (text: string) => void;
};

export function usePropertySearch(
  initialText: string,
  onFound: (property: PropertyDetails) => void,
): PropertySearch {
  const { t } = useTranslation('map');
  const { properties, services } = useProfile();
  const [state, setState] = useState<SearchState>({ text: initialText });
  const [isActive, setIsActive] = useState(false);
  const pendingId = useRef<string>(undefined);

  function deactivate(): void {
    Keyboard.dismiss();
    setIsActive(false);
    setState((previous) => ({ ...previous, errorCode: undefined }));
  }

  function acceptProperty(property: PropertyDetails): void {
    setState({ text: property.id });
    deactivate();
    onFound(property);
    properties
      .setSearchTime(property.id, services.clock.now().toISOString())
      .catch(() => showToast({ message: t('search.notStored'), tone: 'warning' }));
  }

  async function searchProperty(text: string): Promise<void> {
    const { id, errorCode } = parsePropertyId(text);
    pendingId.current = id;
    setState({ text, errorCode, isSearching: id !== undefined });
    if (id === undefined) return;
    try {
      const property = await properties.load(id);
      if (pendingId.current !== id) return;
      if (property) acceptProperty(property);
      else setState({ text, errorCode: 'property_not_found' });
    } catch (error) {
      if (pendingId.current !== id) return;
      setState({ text, errorCode: isRequestError(error) ? error.errorCode : 'internal_error' });
    }
  }

  return {
    ...state,
    isActive,
    activate: () => setIsActive(true),
    deactivate,
    setText(text) {
      pendingId.current = undefined;
      setState({ text });
    },
    submit: (text) => void searchProperty(text),
  };
}
