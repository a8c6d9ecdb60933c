import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';

import { TextButton } from './text-button';

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <TextButton
        label="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: Space.xxl },
});
