import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { CompanionControls } from './CompanionControls';
import { DataControls } from './DataControls';
import { DeviceControls } from './DeviceControls';
import { DrugSearchControls } from './DrugSearchControls';
import { NotificationControls } from './NotificationControls';
import { NotificationTray } from './NotificationTray';
import { TipControls } from './TipControls';

export function DevPanel({ services, store, onRestart }) {
  const [isOpen, setIsOpen] = useState(false);
  const controlProps = { services, store, onDone: () => setIsOpen(false) };

  return (
    <>
      <NotificationTray services={services} />
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <DataControls {...controlProps} onRestart={onRestart} />
          <DrugSearchControls {...controlProps} />
          <NotificationControls {...controlProps} />
          <CompanionControls {...controlProps} />
          <TipControls {...controlProps} />
          <DeviceControls {...controlProps} />
        </ScrollView>
      )}
      <Pressable role="button" aria-label="Dev panel" style={styles.toggle} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.toggleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 290, backgroundColor: '#18181B' },
  content: { gap: 16, paddingVertical: 56, paddingLeft: 12, paddingRight: 24 },
  toggle: { position: 'absolute', top: '45%', right: 0, width: 16, paddingVertical: 8, backgroundColor: '#52525B' },
  toggleLabel: { color: '#FFFFFF', fontSize: 10, fontWeight: '700', textAlign: 'center' },
});
