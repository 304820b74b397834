import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { Icon } from '../primitives/icon';
import { HStack } from '../primitives/stack';
import { Input } from './input';

interface SearchFieldProps {
    value: string;
    onChange: (query: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
    const { t } = useTranslation('common');

    return (
        <HStack gap={2.5} style={styles.field}>
            <Icon icon={Search} size={18} color="muted" />
            <Input
                aria-label={t('search.label')}
                placeholder={t('search.placeholder')}
                autoCorrect={false}
                autoCapitalize="none"
                returnKeyType="search"
                value={value}
                onChangeText={onChange}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton icon={X} label={t('search.clear')} onPress={() => onChange('')} />
            )}
        </HStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: {
        paddingLeft: theme.space(4),
        paddingRight: theme.space(0.5),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.card,
    },
    input: { flex: 1, height: theme.space(12) },
}));
