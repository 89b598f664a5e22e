import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { OptionList } from '../../components/OptionList';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextField } from '../../components/TextField';
import { ArrowDownWideNarrowIcon, SearchIcon, XIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import { KEY_SORT_ORDERS, type KeySortOrder } from '../../domain/settings';
import { useAppState } from '../../hooks/useAppState';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useOverlay } from '../../hooks/useOverlay';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The search field and the sort menu. */
export function KeySearchBar({ query, onChangeQuery }: Props) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const sortOrder = useAppState(state => state.settings.keySortOrder);
  const sortSheet = useOverlay();

  function selectSortOrder(keySortOrder: KeySortOrder) {
    changeSettings({ keySortOrder });
    sortSheet.hide();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <TextField
          role="searchbox"
          label={t('keys.search')}
          placeholder={t('keys.search')}
          value={query}
          onChangeText={onChangeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="blurAndSubmit"
          style={styles.input}
          leading={
            <View style={styles.icon}>
              <SearchIcon size={sizes.iconMedium} color={colors.textTertiary} />
            </View>
          }
          trailing={
            query !== '' && (
              <IconButton
                variant="plain"
                icon={XIcon}
                label={t('keys.clearSearch')}
                onPress={() => onChangeQuery('')}
              />
            )
          }
        />
      </View>
      <IconButton
        variant="field"
        icon={ArrowDownWideNarrowIcon}
        label={t('keys.sort')}
        onPress={sortSheet.show}
      />
      <BottomSheet {...sortSheet.props} title={t('keys.sort')}>
        <SheetScrollView>
          <OptionList
            label={t('keys.sort')}
            options={KEY_SORT_ORDERS}
            value={sortOrder}
            getOptionLabel={order => t(`keys.sortOrder.${order}`)}
            onChange={selectSortOrder}
          />
        </SheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  icon: { paddingLeft: spacing.lg },
  input: { paddingHorizontal: spacing.sm },
});
