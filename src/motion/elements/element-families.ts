import type { Family } from '@/catalog/terms';

import type { ElementFamily } from './element-family';

export const ELEMENT_FAMILIES: Partial<Record<Family, ElementFamily>> = {};
