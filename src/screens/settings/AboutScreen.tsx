import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes';
import { AboutSummary } from './AboutSummary';
import { LicenceRow } from './LicenceRow';
import licenceIndex from './licences.json';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen hasList header={<Header title="About" onBack={navigation.goBack} />}>
      <CardList
        items={licenceIndex.licences}
        getKey={licence => licence.name}
        renderItem={licence => <LicenceRow {...licence} />}
        header={
          <Stack gap="xxl" style={styles.header}>
            <AboutSummary />
            <Text role="heading" aria-level={2} preset="heading">
              Font and open-source licences
            </Text>
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
