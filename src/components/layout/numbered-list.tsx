import { Circle } from '../primitives/circle';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

export function NumberedList({ items }: { items: readonly string[] }) {
    return (
        <VStack gap={3}>
            {items.map((item, index) => (
                <HStack key={item} gap={3} align="flex-start">
                    <Circle size={24}>
                        <Text variant="captionLabel" maxFontSizeMultiplier={1.2}>
                            {index + 1}
                        </Text>
                    </Circle>
                    <Text>{item}</Text>
                </HStack>
            ))}
        </VStack>
    );
}
