import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SearchField } from '../components/common/SearchField';
import { GuideSectionCard } from '../components/guide/GuideSectionCard';
import { searchGuide } from '../domain/guide/guideSearch';
import { SIZES, SPACING } from '../theme/tokens';

export function GuideScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const sections = searchGuide(query);
  return (
    <Screen header={<Header title="Guide" />}>
      <View style={styles.search}>
        <SearchField label="Search the guide" query={query} onChangeQuery={setQuery} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {sections.map((section) => (
          <GuideSectionCard key={section.title} section={section} />
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="search"
            title="No topics found"
            message="Try another word, or fewer words."
            action={{ label: 'Show all topics', onPress: () => setQuery('') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
