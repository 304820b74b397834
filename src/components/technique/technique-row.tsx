import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';

import { ListRow } from '../layout/list-row';
import { TechniqueTile } from './technique-tile';

interface TechniqueRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> {
    techniqueId: TechniqueId | null;
    tileSize?: number;
}

export function useTechniqueName(techniqueId: TechniqueId | null): string {
    const { t } = useTranslation('common');
    return techniqueId === null ? t('unrecognized') : getTechnique(techniqueId).name;
}

export function TechniqueRow({ techniqueId, tileSize, ...rowProps }: TechniqueRowProps) {
    return (
        <ListRow
            title={useTechniqueName(techniqueId)}
            leading={<TechniqueTile techniqueId={techniqueId} size={tileSize} />}
            {...rowProps}
        />
    );
}
