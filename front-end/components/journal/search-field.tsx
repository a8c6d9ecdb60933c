import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { TextField } from '@/components/base/text-field';
import { Touchable } from '@/components/base/touchable';
import { Palette, Sizes, Space } from '@/constants/theme';
import { MAX_SEARCH_LENGTH } from '@/lib/journal/search-terms';
import { truncateText } from '@/lib/text/text-length';

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel="Search your days"
        placeholder="Search your days"
        value={query}
        onChangeText={(text) => onChange(truncateText(text, MAX_SEARCH_LENGTH))}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.field, query !== '' && styles.clearableField]}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon name="search" size={18} color={Palette.muted} />
      </View>
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon name="x" size={18} color={Palette.secondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: Sizes.screenMargin, marginBottom: Space.md },
  field: { paddingLeft: Sizes.touchTarget },
  clearableField: { paddingRight: Sizes.touchTarget },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 2, pointerEvents: 'none' },
  clearButton: { right: 2 },
});
