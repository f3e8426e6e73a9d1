import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { findCountries, type Country } from '../../../utils/countries';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { TextField } from '../TextField';

interface CountryPickerProps {
  country: Country;
  onChange(country: Country): void;
}

export function CountryPicker({
  country,
  onChange,
}: CountryPickerProps): ReactElement {
  const colors = useColors();
  const [search, setSearch] = useState<string | null>(null);
  const close = (): void => setSearch(null);
  return (
    <>
      <Tappable
        aria-label={t('account.country.chosen', { ...country })}
        onPress={() => setSearch('')}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.line },
        ]}
      >
        <AppText variant='strong'>{`${country.code} ${country.dial}`}</AppText>
        <Icon name='caret-down' size={14} color='quiet' />
      </Tappable>
      {search !== null && (
        <Sheet
          visible
          scroll={false}
          title={t('account.country.title')}
          onClose={close}
        >
          <TextField
            label={t('account.country.search')}
            value={search}
            onChangeText={setSearch}
            autoCorrect={false}
            containerStyle={styles.search}
          />
          <FlatList
            data={findCountries(search)}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps='handled'
            style={styles.list}
            ListEmptyComponent={<ListRow title={t('account.country.none')} />}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                right={<AppText color='quiet'>{item.dial}</AppText>}
                onPress={() => {
                  onChange(item);
                  close();
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  list: { height: 420, flexGrow: 0 },
});
