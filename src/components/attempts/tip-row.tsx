import Target from 'lucide-react-native/icons/target';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { isPraise } from '@/scoring/tips';

import { Icon } from '../primitives/icon';
import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';

export function TipRow({ tip }: { tip: string }) {
    return (
        <HStack gap={3} align="flex-start">
            {isPraise(tip) ? (
                <Icon icon={ThumbsUp} color="accentText" />
            ) : (
                <Icon icon={Target} color="warning" />
            )}
            <Text>{tip}</Text>
        </HStack>
    );
}
