import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Technique } from '@/catalog/techniques';
import { CATEGORIES, type Category } from '@/catalog/terms';
import { searchTechniques } from '@/helpers/search-techniques';

import { Button } from '../buttons/button';
import { ChipGroup } from '../forms/chip-group';
import { SearchField } from '../forms/search-field';
import { ListScreen } from '../layout/list-screen';
import type { ScreenFrameProps } from '../layout/screen';
import { Separator } from '../layout/separator';
import { Text } from '../primitives/text';
import { MessageState } from '../states/message-state';

/** A category stands for its section heading. */
type Row = Category | Technique;

function insertHeadings(techniques: Technique[]): Row[] {
    return CATEGORIES.flatMap((category) => {
        const members = techniques.filter((technique) => technique.category === category);
        return members.length > 0 ? [category, ...members] : [];
    });
}

interface TechniqueBrowserProps extends Omit<ScreenFrameProps, 'children'> {
    title: string;
    renderTechnique: (technique: Technique) => ReactElement;
}

/** The catalog as a screen, with search and category filters. */
export function TechniqueBrowser({ renderTechnique, ...screenProps }: TechniqueBrowserProps) {
    const { t } = useTranslation('common');
    const [query, setQuery] = useState('');
    const [category, setCategory] = useState<Category | null>(null);
    const matches = searchTechniques(query).filter(
        (technique) => category === null || technique.category === category,
    );

    function renderRow({ item }: { item: Row }) {
        if (typeof item === 'string') {
            return (
                <Text role="heading" variant="heading" style={styles.heading}>
                    {t(`category.${item}`)}
                </Text>
            );
        }
        return (
            <>
                {renderTechnique(item)}
                <Separator />
            </>
        );
    }

    function clearFilters() {
        setQuery('');
        setCategory(null);
    }

    return (
        <ListScreen<Row>
            {...screenProps}
            list={{
                // Search results keep their order of relevance.
                data: query.trim() === '' ? insertHeadings(matches) : matches,
                keyExtractor: (row) => (typeof row === 'string' ? row : row.id),
                getItemType: (row) => typeof row,
                renderItem: renderRow,
                ListEmptyComponent: (
                    <MessageState
                        illustration="noResults"
                        title={t('search.noResults')}
                        description={t('search.noResultsHint')}
                    >
                        <Button label={t('search.showAll')} onPress={clearFilters} />
                    </MessageState>
                ),
            }}
        >
            <SearchField value={query} onChange={setQuery} />
            <ChipGroup
                label={t('search.category')}
                options={[
                    { value: null, label: t('search.allCategories') },
                    ...CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) })),
                ]}
                value={category}
                onChange={setCategory}
            />
        </ListScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { paddingTop: theme.space(4), paddingBottom: theme.space(1) },
}));
