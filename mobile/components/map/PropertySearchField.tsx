import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import { Banner, IconButton, TextField } from '@/components/ui';
import { radius, shadows } from '@/constants/theme';
import type { RequestErrorCode } from '@/services/api/errors';

import { OfflineTag } from './OfflineTag';
import { RecentProperties } from './RecentProperties';
import type { PropertySearch } from './usePropertySearch';

const INPUT_ERROR_CODES: RequestErrorCode[] = [
  'invalid_property_id',
  'unseparated_parcel',
  'property_not_found',
];

export function PropertySearchField({ search }: { search: PropertySearch }): ReactElement {
  const { t } = useTranslation('map');
  const inputRef = useRef<TextInput>(null);
  const { text, errorCode } = search;

  function clearText(): void {
    search.setText('');
    inputRef.current?.focus();
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={t('search.label')}
          placeholder={t('search.label')}
          isLabelHidden
          icon="search"
          value={text}
          onChangeText={search.setText}
          onFocus={search.activate}
          onSubmitEditing={() => (text.trim() ? search.submit(text) : search.deactivate())}
          // Both keypads have digits, a hyphen and a search key.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
          returnKeyType="search"
          submitBehavior="submit"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                variant="plain"
                label={t(search.isSearching ? 'search.searching' : 'search.clear')}
                isLoading={search.isSearching}
                onPress={clearText}
              />
            )
          }
        />
      </View>
      {errorCode && <SearchError errorCode={errorCode} onRetry={() => search.submit(text)} />}
      {search.isActive && (!errorCode || errorCode === 'offline') && (
        <RecentProperties onSelect={search.submit} hasHint={!errorCode && !search.isSearching} />
      )}
      {!search.isActive && <OfflineTag />}
    </>
  );
}

type SearchErrorProps = { errorCode: RequestErrorCode; onRetry: () => void };

function SearchError({ errorCode, onRetry }: SearchErrorProps): ReactElement {
  const { t } = useTranslation(['map', 'errors', 'common']);
  return (
    <Banner
      tone="danger"
      title={t(`errors:${errorCode}.title`)}
      message={errorCode === 'offline' ? t('search.offline') : t(`errors:${errorCode}.message`)}
      action={
        INPUT_ERROR_CODES.includes(errorCode)
          ? undefined
          : { label: t('common:actions.retry'), onPress: onRetry }
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -2, borderRadius: radius.field, ...shadows.floating },
});
