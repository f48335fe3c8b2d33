import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { useFormatter } from '../../store/hooks';
import { SearchInput } from '../../ui/inputs/search-input';
import { layoutStyles, VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ResultList } from './result-list';
import { useSearchResults } from './use-search-results';

export function SearchScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const [query, setQuery] = useState('');
  const results = useSearchResults(query.trim());
  const resultCount = results.pets.length + results.records.length;
  const countText = formatMessage('search.results', { count: resultCount });
  return (
    <Screen>
      <BackHeader title={formatMessage('search.title')} onBack={goBack}>
        <Text variant="caption" color="textMuted" aria-live="polite" style={styles.status}>
          {query.trim() !== '' &&
            (results.query === '' ? formatMessage('search.searching') : countText)}
        </Text>
      </BackHeader>
      <VStack style={[layoutStyles.content, styles.input]}>
        <SearchInput
          label={formatMessage('search.placeholder')}
          value={query}
          onChange={setQuery}
          autoFocus
        />
      </VStack>
      <ResultList {...results} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, maxWidth: '45%', paddingRight: SPACING.md, textAlign: 'right' },
  input: { paddingBottom: SPACING.xs },
});
