import { getReliableUv, getUvBand } from '@noonring/core';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppState } from '../../stores/hooks';

export function AdviceCard() {
  const band = useAppState((state) => getUvBand(getReliableUv(state, state.now)));
  if (!band) return null;
  return (
    <Card title={`When UV is ${band.label.toLowerCase()}`}>
      <Text variant="caption" tone="textSecondary">
        {band.advice}
      </Text>
    </Card>
  );
}
