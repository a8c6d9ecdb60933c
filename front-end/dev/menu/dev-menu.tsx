import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/app-text';
import { IconButton } from '@/components/base/icon-button';
import { Touchable } from '@/components/base/touchable';
import { Palette, Radii, Sizes, Space } from '@/constants/theme';

import { AccountMenuSection } from './account-menu-section';
import { ClockMenuSection } from './clock-menu-section';
import { DataMenuSection } from './data-menu-section';
import { FakesMenuSection } from './fakes-menu-section';

/** Opens from a handle inside the right screen margin, where the app has no control. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <Touchable aria-label="Developer menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.grip} />
      </Touchable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.menu}>
            <View style={styles.header}>
              <AppText variant="title">Developer menu</AppText>
              <IconButton icon="x" accessibilityLabel="Close developer menu" onPress={closeMenu} />
            </View>
            <ScrollView contentContainerStyle={styles.sections}>
              <ClockMenuSection />
              <DataMenuSection onClose={closeMenu} />
              <AccountMenuSection onClose={closeMenu} />
              <FakesMenuSection onClose={closeMenu} />
            </ScrollView>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: Sizes.screenMargin - 2,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 4,
    height: 40,
    borderRadius: Radii.round,
    backgroundColor: Palette.hairlineStrong,
  },
  menu: { flex: 1, backgroundColor: Palette.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: Sizes.screenMargin,
  },
  sections: { gap: Space.lg, paddingHorizontal: Sizes.screenMargin, paddingBottom: Space.xxl },
});
