import { useNavigation } from '@react-navigation/native';

import { IconButton } from './icon-button';
import { Wordmark } from './logo';
import { HeaderBar } from './screen-header';

/** The header that the three tabs share. */
export function TabHeader() {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <Wordmark />
      <IconButton
        icon="calendar"
        accessibilityLabel="Calendar"
        onPress={() => navigation.navigate('Calendar')}
      />
      <IconButton
        icon="book-open"
        accessibilityLabel="Recaps"
        onPress={() => navigation.navigate('Recaps')}
      />
      <IconButton
        icon="settings"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}
