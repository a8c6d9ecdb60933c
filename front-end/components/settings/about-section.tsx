import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Section } from '@/components/base/section';
import { Palette, Space } from '@/constants/theme';
import { NOT_MEDICAL_NOTICE } from '@/content/labels';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <CardList>
        <ListRow
          icon="life-buoy"
          label="Get support"
          onPress={() => navigation.navigate('Support', { origin: 'link' })}
        />
        <ListRow
          icon="file-text"
          label="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="shield"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </CardList>
      <View style={styles.footer}>
        <AppText variant="small" color={Palette.secondary} isCentered>
          {NOT_MEDICAL_NOTICE}
        </AppText>
        <AppText variant="caption" color={Palette.muted} isCentered>
          Morrow {Constants.expoConfig?.version}
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { gap: Space.md, paddingTop: Space.md, paddingHorizontal: Space.lg },
});
