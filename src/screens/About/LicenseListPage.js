import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroupItem } from '../../components/RowGroup';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import licenses from '../../generated/licenses.json';
import { spacing } from '../../theme/tokens';
import { PageIntroduction } from './PageIntroduction';

export function LicenseListPage({ navigation }) {
  const { t } = useTranslation();

  function renderComponent({ item: component, index }) {
    const hasText = component.paragraphIndexes.length > 0;
    const openText = () => navigation.navigate('LicenseText', { index });
    return (
      <RowGroupItem index={index} count={licenses.components.length}>
        <ListRow
          title={component.name}
          subtitle={component.license}
          onPress={hasText ? openText : undefined}
        />
      </RowGroupItem>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={t('about.licenses.title')} />}
    >
      <FlatList
        data={licenses.components}
        keyExtractor={({ name, license }) => `${name} ${license}`}
        renderItem={renderComponent}
        ListHeaderComponent={
          <PageIntroduction>
            {t('about.licenses.introduction')}
          </PageIntroduction>
        }
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
