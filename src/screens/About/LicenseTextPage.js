import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import licenses from '../../generated/licenses.json';

export function LicenseTextPage({ route }) {
  const { name, license, paragraphIndexes } =
    licenses.components[route.params.index];
  const paragraphs = paragraphIndexes.map(index => licenses.paragraphs[index]);

  return (
    <Screen header={<StackHeader title={name} />}>
      <Card title={license}>
        <Text selectable variant="caption" accessibilityLanguage="en">
          {paragraphs.join('\n\n')}
        </Text>
      </Card>
    </Screen>
  );
}
